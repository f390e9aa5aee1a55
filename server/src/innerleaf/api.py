"""Assembles the routers into the HTTP API."""

from fastapi import APIRouter, FastAPI
from starlette.types import ASGIApp, Lifespan

from innerleaf.account.router import router as account_router
from innerleaf.auth.router import router as auth_router
from innerleaf.catalog.router import router as catalog_router
from innerleaf.error_handlers import register_error_handlers
from innerleaf.errors import (
    InvalidFieldError,
    MalformedRequestError,
    ServiceUnavailableError,
    UnauthorizedError,
    describe_errors,
)
from innerleaf.events.router import router as events_router
from innerleaf.favourites.router import router as favourites_router
from innerleaf.health.router import router as health_router
from innerleaf.journal.router import router as journal_router
from innerleaf.kits.router import router as kits_router
from innerleaf.lab.router import router as lab_router
from innerleaf.meal_plan.router import router as meal_plan_router
from innerleaf.media.router import router as media_router
from innerleaf.notifications.router import router as notifications_router
from innerleaf.questionnaires.router import router as questionnaires_router
from innerleaf.recipes.admin_router import router as recipes_admin_router
from innerleaf.recipes.router import router as recipes_router
from innerleaf.reports.router import router as reports_router
from innerleaf.request_logging import RequestContextMiddleware
from innerleaf.shopping.router import router as shopping_router

MAX_BODY_BYTES = 1024 * 1024

V1_ROUTERS = [
    account_router,
    auth_router,
    catalog_router,
    events_router,
    favourites_router,
    journal_router,
    kits_router,
    lab_router,
    meal_plan_router,
    media_router,
    notifications_router,
    questionnaires_router,
    recipes_admin_router,
    recipes_router,
    reports_router,
    shopping_router,
]


class InnerleafApi(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """Unlike add_middleware, this also wraps the layers that send 500 and 413 responses."""
        return RequestContextMiddleware(super().build_middleware_stack())


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes with no settings or connections, which suffices to export the schema."""
    api = InnerleafApi(
        title="Innerleaf API",
        version="1",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        max_body_size=MAX_BODY_BYTES,
        # FastAPI's spans and log records hold paths and exception messages, which can be personal.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
    )
    v1_router = APIRouter(
        prefix="/v1",
        responses={
            413: {"description": "The request body exceeds the route's size limit."},
            **describe_errors(
                MalformedRequestError, UnauthorizedError, InvalidFieldError, ServiceUnavailableError
            ),
        },
    )
    for router in V1_ROUTERS:
        v1_router.include_router(router)
    api.include_router(v1_router)
    api.include_router(health_router)
    register_error_handlers(api)
    return api
