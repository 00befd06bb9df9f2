"""Flask extensions, bound to an application by `create_app`."""

from pathlib import Path

from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from brushbook.models import Base

db = SQLAlchemy(model_class=Base)
migrate = Migrate(directory=str(Path(__file__).parent.parent / "migrations"))
jwt = JWTManager()
mail = Mail()
