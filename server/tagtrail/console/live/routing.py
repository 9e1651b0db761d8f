from channels.routing import URLRouter
from channels.security.websocket import OriginValidator, WebsocketDenier
from channels.sessions import CookieMiddleware
from django.conf import settings
from django.urls import path, re_path

from tagtrail.console.live.consumer import ChangeConsumer
from tagtrail.console.live.topics import get_board_topics, get_inbox_topics
from tagtrail.core.change_listener import ChangeListener


def create_websocket_application(listener: ChangeListener) -> OriginValidator:
    board_consumer = ChangeConsumer.as_asgi(listener=listener, get_topics=get_board_topics)
    inbox_consumer = ChangeConsumer.as_asgi(listener=listener, get_topics=get_inbox_topics)
    router = URLRouter(
        [
            path("console/live/incidents/<uuid:incident_id>", board_consumer),
            path("console/live/inbox", inbox_consumer),
            re_path("", WebsocketDenier.as_asgi()),
        ]
    )
    return OriginValidator(CookieMiddleware(router), settings.ALLOWED_HOSTS)
