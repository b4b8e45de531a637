from dev.server.assistant_evaluation import (
    QUESTION_DIRECTORY,
    Outcome,
    compute_rate,
    evaluate_file,
    load_sample_knowledge_base,
)


def test_the_tuning_questions_keep_their_score(session, settings):
    knowledge_base = load_sample_knowledge_base(session, settings.media_directory)

    results = evaluate_file(knowledge_base, QUESTION_DIRECTORY / "tuning.jsonl")

    failures = [result for result in results if result.outcome != Outcome.CORRECT]
    assert compute_rate(results, Outcome.CORRECT) >= 0.96, failures
    assert compute_rate(results, Outcome.WRONG) <= 0.015, failures
