from typing import Annotated

from pydantic import StringConstraints

from innerleaf.account.models import PushPlatform
from innerleaf.schemas import ApiModel


class PushRegistration(ApiModel):
    # Printable ASCII covers APNs and FCM tokens, and keeps the value within the index's row limit.
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
    platform: PushPlatform
