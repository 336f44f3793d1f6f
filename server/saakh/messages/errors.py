from saakh.errors import ConflictError, RateLimitError


class LeadOptedOutError(ConflictError):
    code = "opted_out"
    message = "This person replied STOP, so texts to them are blocked until they reply START."


class LeadNotMobileError(ConflictError):
    code = "not_mobile"
    message = "This number can't receive texts. Call them instead."


class LeadRegionNotAllowedError(ConflictError):
    code = "region_not_allowed"
    message = "Saakh can't text numbers in this country. Call them instead."


class NoConversationNumberError(ConflictError):
    code = "no_conversation_number"
    message = "Saakh has no free number to text this person from. Call them instead."


class DailyTextLimitError(RateLimitError):
    code = "daily_limit"
    message = "You've reached today's limit for texts. Call them, or send this tomorrow."


class MessageIdReusedError(ConflictError):
    code = "message_id_reused"
    message = "A different message was already sent in its place. Write it again."
