def import_artworks() -> None:
    raise NotImplementedError
