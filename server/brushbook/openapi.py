"""Writes openapi.json. Run as `python -m brushbook.openapi`; needs no configuration."""

import json
from pathlib import Path

from flask import Flask

from brushbook.api import register_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    document = register_api(Flask(__name__)).spec.to_dict()
    # flask-smorest adds this schema even though no route is paginated.
    del document["components"]["schemas"]["PaginationMetadata"]
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
