"""Builds the import's response: the questions, and every problem with its line."""

from darsxona.course_tests.schemas import (
    MAX_OPTION_COUNT,
    MAX_OPTION_LENGTH,
    MAX_QUESTION_LENGTH,
    MIN_OPTION_COUNT,
)
from darsxona.question_imports.parsed import (
    UNREADABLE_FORMULA,
    UNREADABLE_PICTURE,
    ImportProblemCode,
    ParsedBank,
    ParsedQuestion,
)
from darsxona.question_imports.schemas import (
    ImportedQuestion,
    ImportProblem,
    QuestionImportResponse,
)

# The app refuses to publish a question that still contains this placeholder.
PLACEHOLDER = "[???]"
MAX_EXCERPT_LENGTH = 200
MAX_LISTED_LINE_COUNT = 500


def replace_unreadable(text: str) -> str:
    return text.replace(UNREADABLE_FORMULA, PLACEHOLDER).replace(UNREADABLE_PICTURE, PLACEHOLDER)


def build_excerpt(text: str) -> str:
    return replace_unreadable(text.strip()[:MAX_EXCERPT_LENGTH])


def find_problem_codes(question: ParsedQuestion) -> list[ImportProblemCode]:
    options = question.options
    content = "".join([question.text, *options])
    readable_options = [option for option in options if option == replace_unreadable(option) != ""]
    has_enough_options = len(options) >= MIN_OPTION_COUNT
    has_answer = (
        bool(question.correct) or ImportProblemCode.UNKNOWN_ANSWER in question.problem_codes
    )
    conditions = {
        ImportProblemCode.NO_CORRECT_OPTION: has_enough_options and not has_answer,
        ImportProblemCode.EMPTY_TEXT: not question.text,
        ImportProblemCode.EMPTY_OPTION: not all(options),
        ImportProblemCode.DUPLICATE_OPTION: len(set(readable_options)) < len(readable_options),
        ImportProblemCode.TOO_FEW_OPTIONS: not has_enough_options,
        ImportProblemCode.TOO_MANY_OPTIONS: len(options) > MAX_OPTION_COUNT,
        ImportProblemCode.TOO_LONG: len(question.text) > MAX_QUESTION_LENGTH
        or any(len(option) > MAX_OPTION_LENGTH for option in options),
        ImportProblemCode.UNREADABLE_FORMULA: UNREADABLE_FORMULA in content,
        ImportProblemCode.UNREADABLE_PICTURE: UNREADABLE_PICTURE in content,
    }
    return [
        code for code in ImportProblemCode if code in question.problem_codes or conditions.get(code)
    ]


def build_report(bank: ParsedBank) -> QuestionImportResponse:
    questions = [
        ImportedQuestion(
            line=question.line_number,
            text=replace_unreadable(question.text),
            options=[replace_unreadable(option) for option in question.options],
            correct=question.correct,
            multi=len(question.correct) > 1,
        )
        for question in bank.questions
    ]
    problems = [
        ImportProblem(
            line=line.number,
            code=ImportProblemCode.UNRECOGNIZED_LINE,
            question_index=None,
            excerpt=build_excerpt(line.text),
        )
        for line in bank.unrecognized_lines[:MAX_LISTED_LINE_COUNT]
    ]
    problems += [
        ImportProblem(
            line=question.line_number,
            code=code,
            question_index=index,
            excerpt=build_excerpt(question.text),
        )
        for index, question in enumerate(bank.questions)
        for code in find_problem_codes(question)
    ]
    return QuestionImportResponse(
        questions=questions,
        problems=sorted(problems, key=lambda problem: problem.line),
        omitted_line_count=max(0, len(bank.unrecognized_lines) - MAX_LISTED_LINE_COUNT),
    )
