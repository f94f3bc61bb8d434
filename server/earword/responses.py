from fastapi import Response

from earword.schemas import CamelModel


def build_json_response(body: CamelModel) -> Response:
    """For frequent requests: FastAPI switches threads again to validate a returned model."""
    return Response(body.model_dump_json(), media_type="application/json")
