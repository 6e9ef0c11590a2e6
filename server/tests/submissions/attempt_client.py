from tests.clients import create_client


class AttemptClient:
    """One student's requests for one test. `selections` has option indexes in question order."""

    def __init__(self, student, course_test):
        self.http = create_client(student)
        self.url = f"/student/tests/{course_test.id}"
        self.question_ids = [str(question.id) for question in course_test.questions]

    def build_body(self, selections):
        return {"answers": dict(zip(self.question_ids, selections, strict=False))}

    def start(self):
        return self.http.post(f"{self.url}/attempt")

    def save(self, *selections):
        return self.http.put(f"{self.url}/attempt", json=self.build_body(selections))

    def submit(self, *selections):
        return self.http.post(f"{self.url}/submission", json=self.build_body(selections))

    def list_submissions(self):
        return self.http.get("/student/submissions").json["items"]
