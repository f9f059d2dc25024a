from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from glassoff.schemas import STORABLE_TEXT, ApiModel, create_optional_field, validate_text

MAX_PASSWORD_LENGTH = 128

Language = Literal["en", "es", "pt", "fr", "de", "it"]
ThemeId = Literal["dawn", "day", "dusk", "ocean", "oled"]
HeightUnit = Literal["ft", "m"]
WindUnit = Literal["kn", "mph"]


def strip_email(value: object) -> object:
    return validate_text(value).strip() if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(strip_email), AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(ApiModel):
    email: Email
    language: Language = "en"


class SignUpRequest(CodeRequest):
    password: NewPassword


class PasswordSignInRequest(ApiModel):
    email: Email
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT]


class CodeSignInRequest(ApiModel):
    email: Email
    code: Code


class EmailConfirmation(ApiModel):
    code: Code


class PasswordUpdate(ApiModel):
    password: NewPassword


class PreferencesUpdate(ApiModel):
    theme_id: ThemeId = create_optional_field()
    height_unit: HeightUnit = create_optional_field()
    wind_unit: WindUnit = create_optional_field()


class UserPublic(ApiModel):
    id: UUID
    email: str
    is_email_confirmed: bool
    has_password: bool
    created_at: datetime
    theme_id: ThemeId
    height_unit: HeightUnit
    wind_unit: WindUnit


class AuthResponse(ApiModel):
    access_token: str
    token_type: Literal["bearer"] = "bearer"
    user: UserPublic
