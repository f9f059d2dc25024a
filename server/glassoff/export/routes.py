from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from glassoff.accounts.dependencies import OwnerId
from glassoff.export.archive import create_archive

router = APIRouter(tags=["account"])


def create_temporary_directory() -> Iterator[Path]:
    """FastAPI leaves this block after the response has been sent."""
    with TemporaryDirectory(prefix="glassoff-export-") as directory:
        yield Path(directory)


@router.get(
    "/account/export",
    response_class=StreamingResponse,
    responses={200: {"description": "The archive", "content": {"application/zip": {}}}},
)
def export_account(
    owner_id: OwnerId, json_directory: Annotated[Path, Depends(create_temporary_directory)]
) -> StreamingResponse:
    """Every record as JSON, with every photo and video."""
    now = datetime.now(UTC).replace(microsecond=0)
    archive = create_archive(owner_id, now, json_directory)
    headers = {
        "Content-Length": str(len(archive)),
        "Content-Disposition": f'attachment; filename="glassoff-{now.date()}.zip"',
    }
    return StreamingResponse(archive, media_type="application/zip", headers=headers)
