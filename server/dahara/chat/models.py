from dahara.core.models import Entity


class Conversation(Entity):
    __tablename__ = "conversations"
