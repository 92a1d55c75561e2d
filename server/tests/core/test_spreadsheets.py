import pytest
from pydantic import BaseModel

from dahara.core.imports import ImportFileError
from dahara.core.spreadsheets import read_spreadsheet


class Row(BaseModel):
    horse_name: str
    age: int
    notes: str = ""


@pytest.fixture
def read_text(tmp_path):
    def read_encoded_text(text, encoding="utf-8"):
        path = tmp_path / "horses.csv"
        path.write_bytes(text.encode(encoding))
        return read_spreadsheet(path, Row)

    return read_encoded_text


@pytest.mark.parametrize(
    "text",
    [
        "horse_name,age\nברק,9\n",
        "\ufeffhorse_name,age\r\nברק,9\r\n",
        "horse_name;age\nברק;9",
        "horse_name\tage\nברק\t9\n",
        "רשימת סוסים, 2027\n\nhorse_name;age\n;\nברק;9\n\n",
        'Age , Horse Name,colour,\n 9, "\u200fברק ",bay,\n',
    ],
)
def test_saved_form_does_not_change_rows(read_text, text):
    assert list(read_text(text).rows.values()) == [Row(horse_name="ברק", age=9)]


def test_rejection_names_row_and_cause(read_text):
    spreadsheet = read_text('horse_name,age,notes\nברק,9,"two\nlines"\n\n,4\nלונה,old\n')

    assert spreadsheet.rejections == [
        "Row 4: horse_name is missing",
        "Row 5: age 'old': Input should be a valid integer, unable to parse string as an integer",
    ]


def test_unquoted_delimiter_rejects_row(read_text):
    assert read_text("age,horse_name\n9,ברק, הבן\n").rows == {}


def test_missing_column_is_named(read_text):
    with pytest.raises(ImportFileError, match="columns horse_name, age"):
        read_text("horse_name\nברק\n")


def test_repeated_column_is_refused(read_text):
    with pytest.raises(ImportFileError, match="column age more than once"):
        read_text("horse_name,age,Age\nברק,9,4\n")


def test_other_encoding_is_refused_with_remedy(read_text):
    with pytest.raises(ImportFileError, match="CSV UTF-8"):
        read_text("horse_name,age\nברק,9\n", "cp1255")
