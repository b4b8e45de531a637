class FakeMailer:
    pass
