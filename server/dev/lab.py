"""Plays the lab through the ingest API of the development server."""

from datetime import UTC, datetime
from typing import Annotated, Any
from urllib.parse import quote

import httpx2
import typer

from dev.environment import build_environment
from dev.sample_accounts import generate_kit_code
from dev.sample_reports import build_sample_report
from innerleaf.kits.codes import parse_kit_code

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def parse_code_argument(text: str) -> str:
    try:
        return parse_kit_code(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None


CodeArgument = Annotated[str, typer.Argument(parser=parse_code_argument, metavar="CODE")]


def send_request(method: str, path: str, body: dict[str, Any]) -> None:
    environment = build_environment()
    url = f"http://127.0.0.1:{environment['API_PORT']}/v1/lab/{quote(path)}"
    headers = {"Authorization": f"Bearer {environment['LAB_API_KEY']}"}
    try:
        response = httpx2.request(method, url, json=body, headers=headers)
    except httpx2.TransportError:
        raise SystemExit(f"Cannot reach {url}. Start the server with `npm run dev`.") from None
    if response.is_error:
        raise SystemExit(f"HTTP {response.status_code}: {response.json()['message']}")


def update_status(code: str, status: str, failure_reason: str | None = None) -> None:
    send_request("PUT", f"kits/{code}/status", {"status": status, "failureReason": failure_reason})
    print(f"Sent the status {status} for kit {code}.")


@app.command("register")
def register_kit() -> None:
    """Register a new kit and print its code."""
    code = generate_kit_code()
    send_request("POST", "kits", {"kitCodes": [code]})
    print(code)


@app.command("receive")
def receive_kit(code: CodeArgument) -> None:
    """Mark the kit as received at the lab."""
    update_status(code, "received")


@app.command("analyse")
def analyse_kit(code: CodeArgument) -> None:
    """Mark the kit as being analysed."""
    update_status(code, "analysing")


@app.command("fail")
def fail_kit(code: CodeArgument, reason: str = "The sample leaked in the post.") -> None:
    """Mark the kit as failed."""
    update_status(code, "failed", reason)


@app.command("publish")
def publish_report(code: CodeArgument) -> None:
    """Publish a sample report for the kit."""
    report = build_sample_report(code, datetime.now(UTC))
    send_request("PUT", f"reports/report-{code}", report.model_dump(mode="json"))
    print(f"Published a report with {len(report.food_scores)} foods for kit {code}.")


if __name__ == "__main__":
    app()
