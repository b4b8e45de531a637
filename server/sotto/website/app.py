from fastapi import FastAPI


def mount_website(app: FastAPI) -> None:
    pass
