"""The production app with the stand-ins handed in and the /dev routes mounted."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.billing import router as billing_router
from dev.coach import SwitchableResponder
from dev.coach import router as coach_router
from dev.identity import LocalIdentityServer, generate_signing_key
from dev.inbox import router as inbox_router
from dev.logins import router as logins_router
from dev.sample_media.storage import SampleMediaStorage
from windway.app import create_app
from windway.coach.responders import create_responder
from windway.services import Services, create_services
from windway.settings import Settings

DEV_ROUTERS = (
    billing_router,
    coach_router,
    inbox_router,
    logins_router,
)


def create_dev_services(settings: Settings) -> Services:
    return replace(
        create_services(settings),
        coach_responder=SwitchableResponder(create_responder(settings)),
        media_storage=SampleMediaStorage(settings.media_directory),
    )


def create_dev_app(settings: Settings, services: Services) -> FastAPI:
    identity_server = LocalIdentityServer(services.clock, generate_signing_key())
    providers = identity_server.create_providers()
    app = create_app(settings, replace(services, identity_providers=providers))
    app.state.identity_server = identity_server
    for router in DEV_ROUTERS:
        app.include_router(router)
    # The browser preview is served from another port. The app on a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
