"""Writes the OpenAPI file: `python -m glassoff.openapi OUTPUT_PATH`. It needs no settings."""

import argparse
import json
from pathlib import Path

from glassoff.main import app

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Write the API's OpenAPI document.")
    parser.add_argument("output_path", type=Path)
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
    parser.parse_args().output_path.write_text(document, encoding="utf-8")
