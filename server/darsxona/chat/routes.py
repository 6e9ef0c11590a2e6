from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.chat import conversations, messages
from darsxona.chat.schemas import (
    ChatContactPage,
    ConversationPage,
    ConversationRequest,
    ConversationResponse,
    MessagePage,
    MessageQuery,
)

blueprint = create_blueprint("chat", Role.TEACHER, Role.STUDENT)
contacts_blueprint = create_blueprint("chat_contacts", Role.TEACHER)


@blueprint.get("/conversations", responses={200: ConversationPage})
def list_conversations(query: PageQuery) -> ConversationPage:
    """List the account's conversations, latest message first."""
    return conversations.list_conversations(get_account(), query)


@blueprint.post("/conversations", responses={201: ConversationResponse})
def start_conversation(body: ConversationRequest) -> tuple[ConversationResponse, int]:
    """Return the conversation with a peer. Creating it requires an active enrollment."""
    return conversations.start_conversation(get_account(), body), 201


@blueprint.get("/conversations/<uuid:id>", responses={200: ConversationResponse})
def get_conversation(path: IdPath) -> ConversationResponse:
    return conversations.get_conversation(get_account(), path.id)


@blueprint.get("/conversations/<uuid:id>/messages", responses={200: MessagePage})
def list_messages(path: IdPath, query: MessageQuery) -> MessagePage:
    """List messages newest first, or oldest first if `afterSequence` is given."""
    return messages.list_messages(get_account().id, path.id, query)


@contacts_blueprint.get("/chat-contacts", responses={200: ChatContactPage})
def list_contacts(query: PageQuery) -> ChatContactPage:
    """List the students with an active enrollment in any of the teacher's courses."""
    return conversations.list_contacts(get_account().id, query)
