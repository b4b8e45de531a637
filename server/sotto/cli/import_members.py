def import_members() -> None:
    raise NotImplementedError
