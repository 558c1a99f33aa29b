"""The ASGI application."""

from fastapi import FastAPI

from starwake.feed import routes as feed_routes
from starwake.oauth import routes as oauth_routes

app = FastAPI(title="Starwake", version="1.0.0")
app.include_router(feed_routes.router)
app.include_router(oauth_routes.router)
