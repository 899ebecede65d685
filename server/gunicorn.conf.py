"""gunicorn reads this file from its working directory. GUNICORN_CMD_ARGS overrides it."""

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"

# Socket.IO rooms and sign-in rate limits live in this one process unless REDIS_URL is set.
workers = 1
worker_class = "gthread"
# Each open console holds a thread for its WebSocket, and each upload holds one while it lasts.
threads = 200

# `GET /sessions` takes up to 200 ids in its query string.
limit_request_line = 8190

control_socket_disable = True
