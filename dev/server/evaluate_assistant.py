"""Prints the assistant's correct, wrong and declined rates on a file of labelled questions."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from dev.server.assistant_evaluation import (
    Outcome,
    compute_rate,
    evaluate_file,
    load_sample_knowledge_base,
)
from dev.server.databases import create_temporary_database
from sotto.assistant.knowledge_base import KnowledgeBase
from sotto.database import Database, migrate_database


def build_knowledge_base() -> KnowledgeBase:
    with create_temporary_database() as database_url:
        database = Database(database_url)
        migrate_database(database.engine)
        with TemporaryDirectory() as media_directory, database.session_factory() as session:
            return load_sample_knowledge_base(session, Path(media_directory))


def evaluate_assistant(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    show_failures: Annotated[bool, typer.Option(help="Print each incorrect reply.")] = False,
) -> None:
    results = evaluate_file(build_knowledge_base(), file)
    for result in results:
        if show_failures and result.outcome != Outcome.CORRECT:
            print(f"{result.outcome}: {result.question}\n    {result.reply!r}")
    print(f"questions: {len(results)}")
    for outcome in Outcome:
        rate = compute_rate(results, outcome)
        print(f"{outcome}: {round(rate * len(results))} ({rate:.1%})")


typer.run(evaluate_assistant)
