from fastapi import FastAPI


def mount_admin(app: FastAPI) -> None:
    pass
