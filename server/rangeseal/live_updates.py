"""Socket.IO connections. An admin joins their company's room, to which `changes` emits."""

from flask import current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError

from rangeseal.api.errors import ApiError
from rangeseal.auth.tokens import load_token_user
from rangeseal.extensions import socketio


@socketio.on("connect")
def accept_connection(auth: object = None) -> bool:
    """Accept only `{token}` with an admin's access token."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        claims = decode_token(token)
        user = load_token_user(claims)
    except (PyJWTError, JWTExtendedException, ApiError):
        return False
    if claims["type"] != "access" or user.role != "admin":
        return False
    join_room(user.company_id)
    join_room(user.id)
    return True


def disconnect_user(user_id: str) -> None:
    """Close the user's connections to this process, after their access was revoked."""
    server = current_app.extensions["socketio"].server
    for socket_id, _ in list(server.manager.get_participants("/", user_id)):
        server.disconnect(socket_id)
