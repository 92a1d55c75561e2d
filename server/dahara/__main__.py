from dahara.cli import app

app(prog_name="dahara")
