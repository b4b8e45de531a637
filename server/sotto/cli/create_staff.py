def create_staff() -> None:
    raise NotImplementedError
