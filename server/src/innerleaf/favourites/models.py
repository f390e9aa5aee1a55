from datetime import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class Favourite(Base):
    __tablename__ = "favourites"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    recipe_id: Mapped[int] = mapped_column(ForeignKey("recipes.id"), primary_key=True)
    added_at: Mapped[datetime] = mapped_column(server_default=func.now())
