from concurrent.futures import Executor


class InlineExecutor(Executor):
    """Runs a started task before the request returns, so that a test can assert on its effects."""

    def submit(self, function):
        function()
