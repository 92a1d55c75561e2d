import json

import pytest

from dahara.core.errors import ApiError
from dahara.gpx.parsing import parse_gpx

POINTS = '<trkpt lat="32.7" lon="35"/>\n<trkpt lat="32.709" lon="35"/>'


def build_document(points=POINTS, *, encoding="UTF-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n'
        '<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n'
        f"<trk><name>נחל עמוד</name><trkseg>{points}</trkseg></trk></gpx>"
    )


def test_case_g1_every_sample_has_its_expected_distance_and_segments(require_data_path):
    directory = require_data_path("gpx")

    for name, expected in json.loads((directory / "expected.json").read_bytes()).items():
        parsed = parse_gpx((directory / name).read_bytes())

        assert parsed.distance_km * 1000 == pytest.approx(expected["distance_m"], rel=0.005), name
        assert len(parsed.segment_start_indexes) == expected["segment_count"], name


def test_case_g2_route_points_with_vendor_tags_leave_missing_figures_absent():
    parsed = parse_gpx(
        b'<gpx xmlns:v="urn:vendor"><rte><v:color>red</v:color>'
        b'<rtept lat="32.7" lon="35"><sat>n/a</sat></rtept><rtept lat="32.709" lon="35"/>'
        b"</rte></gpx>"
    )

    assert parsed.distance_km == 1.00076
    assert (parsed.name, parsed.elevation_m, parsed.started_at) == (None, None, None)


def test_case_g3_time_with_an_offset_becomes_utc():
    point = '<trkpt lat="32.7" lon="35"><time>2027-07-01T22:30:00+03:00</time></trkpt>'

    parsed = parse_gpx(build_document(point + POINTS).encode())

    assert parsed.model_dump(mode="json")["startedAt"] == "2027-07-01T19:30:00Z"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b'<gpx><wpt lat="32" lon="35"/></gpx>', "gpx_only_waypoints"),
        (b'<kml xmlns="http://www.opengis.net/kml/2.2"/>', "gpx_is_kml"),
        (b"\xff\xd8\xff\xe0\x00\x10JFIF", "gpx_not_xml"),
        (b'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "gpx_has_entities"),
        (b"", "gpx_not_xml"),
        (b"<gpx><trk><trkseg/></trk></gpx>", "gpx_no_track"),
        (build_document().encode()[:-10], "gpx_not_xml"),
        (build_document(encoding="unknown").encode(), "gpx_not_xml"),
        (build_document(POINTS + '<trkpt lon="35"/>').encode(), "gpx_invalid"),
        (build_document(POINTS + '<trkpt lat="x" lon="35"/>').encode(), "gpx_invalid"),
        (build_document(POINTS + '<trkpt lat="NaN" lon="35"/>').encode(), "invalid_track"),
    ],
)
def test_case_g4_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(ApiError) as raised:
        parse_gpx(content)

    assert raised.value.code == expected_code


@pytest.mark.parametrize(
    "content",
    [
        build_document().encode("utf-8-sig"),
        build_document().replace("\n", "\r\n").encode(),
        build_document(encoding="windows-1255").encode("cp1255"),
        build_document(encoding="ISO-8859-8").encode("iso-8859-8"),
        build_document(encoding="UTF-16").encode("utf-16"),
    ],
    ids=["bom", "crlf", "windows-1255", "iso-8859-8", "utf-16"],
)
def test_encoding_and_line_ends_do_not_change_the_route(content):
    parsed = parse_gpx(content)

    assert (parsed.name, parsed.distance_km) == ("נחל עמוד", 1.00076)


def test_empty_elevation_element_is_absent():
    point = '<trkpt lat="32.7" lon="35"><ele> </ele></trkpt>'

    assert parse_gpx(build_document(point * 2).encode()).elevation_m is None
