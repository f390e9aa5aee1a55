from fastapi import APIRouter, BackgroundTasks, Depends

from innerleaf.auth.dependencies import require_lab_key
from innerleaf.database import Session
from innerleaf.errors import describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.job_queue import enqueue_notification_delivery
from innerleaf.kits.codes import KitCode
from innerleaf.kits.errors import KitNotFoundError
from innerleaf.lab import service
from innerleaf.lab.errors import KitNotLinkedError, KitRetiredError, ReportConflictError
from innerleaf.lab.schemas import (
    KitRegistration,
    KitRegistrationResult,
    KitStatusUpdate,
    LabKit,
    LabReport,
)
from innerleaf.reports.schemas import ReportId
from innerleaf.settings import AppSettings

MAX_REPORT_BYTES = 5 * 1024 * 1024

router = APIRouter(prefix="/lab", tags=["lab"], dependencies=[Depends(require_lab_key)])


@router.post("/kits")
async def register_kits(registration: KitRegistration, session: Session) -> KitRegistrationResult:
    """Register kit codes. A code that already exists is left as it is."""
    created_count = await service.register_kits(session, registration.kit_codes)
    return KitRegistrationResult(created_count=created_count)


@router.get("/kits/{code}", responses=describe_errors(KitNotFoundError, KitRetiredError))
async def get_lab_kit(code: KitCode, session: Session) -> LabKit:
    return await service.describe_kit(session, await service.get_active_kit(session, code))


@router.put("/kits/{code}/status", responses=describe_errors(KitNotFoundError, KitRetiredError))
async def update_kit_status(
    code: KitCode, update: KitStatusUpdate, session: Session, publisher: Publisher
) -> LabKit:
    """Advance the kit. An update that would move it backwards leaves the status unchanged."""
    kit = await service.update_kit_status(session, code, update)
    if kit.user_id is not None:
        publisher.publish_change(kit.user_id, Resource.KITS)
    return await service.describe_kit(session, kit)


@router.put(
    "/reports/{report_id}",
    status_code=204,
    max_body_size=MAX_REPORT_BYTES,
    responses=describe_errors(
        KitNotFoundError, KitNotLinkedError, ReportConflictError, KitRetiredError
    ),
)
async def publish_report(
    report_id: ReportId,
    report: LabReport,
    session: Session,
    publisher: Publisher,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    """Store the report whole. Sending the same id again replaces it."""
    user_id = await service.publish_report(session, report_id, report)
    publisher.publish_change(user_id, Resource.KITS, Resource.REPORTS)
    background_tasks.add_task(enqueue_notification_delivery, settings.redis_url)
