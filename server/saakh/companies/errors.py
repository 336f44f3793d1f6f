from saakh.errors import ConflictError, NotFoundError, ServiceUnavailableError


class DirectoryNotConfiguredError(ConflictError):
    code = "directory_not_configured"
    message = "Connecting to a company isn't available yet."


class DirectoryUnavailableError(ServiceUnavailableError):
    code = "directory_unavailable"
    message = "The company directory isn't answering right now."


class CompanyNotFoundError(NotFoundError):
    code = "company_not_found"
    message = "This company is no longer in the directory."


class CompanyAlreadyLinkedError(ConflictError):
    code = "company_already_linked"
    message = "You can connect to one company at a time. Disconnect or cancel your request first."


class UnpublishedProfileError(ConflictError):
    code = "unpublished_profile"
    message = "Save your profile first, so the company can see who is asking."
