from rangeseal.api.errors import ApiError


class RosterFileError(ApiError):
    """The file as a whole cannot be imported. `message` names the cause and the fix."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_roster_file", message)
