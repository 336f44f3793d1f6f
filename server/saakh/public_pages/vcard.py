import vobject
from vobject.vcard import Name

from saakh.public_pages.reps import PublicRep


def build_vcard(rep: PublicRep) -> str:
    """Return a vCard 3.0, the version that both Android and iOS import."""
    given_name, _, family_name = rep.name.partition(" ")
    values = {
        "fn": rep.name,
        "n": Name(given=given_name, family=family_name),
        "title": rep.title,
        "org": [rep.company_name] if rep.company_name else None,
        "tel": rep.public_phone,
        "url": rep.profile_url,
        "note": rep.bio,
    }
    vcard = vobject.vCard()
    for property_name, value in values.items():
        if value:
            vcard.add(property_name).value = value
    return vcard.serialize()
