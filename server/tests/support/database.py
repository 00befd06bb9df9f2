from sqlalchemy import func, select

from brushbook.extensions import db


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))
