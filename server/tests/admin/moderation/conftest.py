from tests.visitor_fixtures import ana, artwork, ben, clock, exclusive_artwork

__all__ = ["ana", "artwork", "ben", "clock", "exclusive_artwork"]
