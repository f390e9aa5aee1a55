from datetime import date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from innerleaf.kits.codes import KitCode
from innerleaf.kits.models import KitStatus
from innerleaf.schemas import ApiModel

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class KitLinkRequest(ApiModel):
    code: KitCode
    collected_on: date
    time_zone: TimeZoneName


class KitSentRequest(ApiModel):
    sent_on: date
    time_zone: TimeZoneName


class LinkedKit(ApiModel):
    code: str
    status: KitStatus
    linked_at: datetime
    collected_on: date
    sent_on: date | None
    received_on: date | None
    failure_reason: str | None
    updated_at: datetime
    questionnaire_submitted: bool
    report_id: str | None
