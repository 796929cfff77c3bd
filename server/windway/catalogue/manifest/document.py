"""A manifest file as a tree of YAML nodes.

Nodes keep their line numbers and the text as typed. Constructing Python values instead would
turn the titles `1812` and `No` into a number and a boolean, and drop duplicate keys.
"""

import json
import re
from collections.abc import Collection
from difflib import get_close_matches
from pathlib import Path

import yaml
from yaml import MappingNode, Node, ScalarNode

from windway.catalogue.manifest.normalization import fold_keyword
from windway.catalogue.manifest.problems import Location, ManifestError, Problem
from windway.catalogue.media.limits import MEBIBYTE

MAX_MANIFEST_BYTES = 10 * MEBIBYTE
MAX_MAPPING_KEY_COUNT = 32

_NULL_TAG = "tag:yaml.org,2002:null"
_MERGE_TAG = "tag:yaml.org,2002:merge"
_NO_BREAK_SPACE = re.compile("[\u00a0\u2007\u202f]")
_CURLY_QUOTED = re.compile("[“„]([^“”„]*)[”“]|‘([^‘]*)’")
_COMMENT_WITHOUT_SPACE = re.compile(r"\s+#(?!\s+\S)")
_DERIVED_KEYWORDS = ("durationsec", "free")
_SYNTAX_HINTS = {
    r"^ *\t": "indent with spaces, not tabs",
    r"^```": "remove the Markdown code fence",
    r"^\s*[–—•]": "start a list item with a hyphen (-)",
    r'"[^"]*\\': "write paths with / or without double quotes",
    r"(:|^\s*-)\s+[“‘]": 'quote text with straight quotes ("), not curly ones',
    r":\s.*:(\s|$)": 'put text that contains a colon in double quotes (")',
}


def get_line(node: Node) -> int:
    return int(node.start_mark.line) + 1


def is_null(node: Node) -> bool:
    return node.tag == _NULL_TAG


class ManifestDocument:
    """Reads values from the nodes of one file, and collects their problems in `problems`."""

    def __init__(self, path: Path) -> None:
        """Parse `path`. Raise ManifestError if it is unreadable or not YAML."""
        self.problems: list[Problem] = []
        # Text pasted from a web page has no-break spaces, which YAML does not treat as spaces.
        text = _NO_BREAK_SPACE.sub(" ", _read_text(path))
        self._lines = re.split("\r\n|[\r\n\x85\u2028\u2029]", text)
        try:
            self.root: Node | None = yaml.compose(text, Loader=yaml.CSafeLoader)
        except yaml.MarkedYAMLError as error:
            raise ManifestError([self._describe_syntax_error(path, error)]) from error
        except yaml.reader.ReaderError as error:
            line = text.encode()[: error.position].count(b"\n") + 1
            message = f"contains the control character U+{error.character:04X}; remove it"
            raise ManifestError([Problem(Location(path, line), message)]) from error

    def add_problem(self, location: Location, message: str) -> None:
        self.problems.append(Problem(location, message))

    def read_mapping(
        self, node: Node, names: Collection[str], location: Location
    ) -> dict[str, Node]:
        """Return the non-empty values of `node` by canonical name, one of `names`."""
        if not isinstance(node, MappingNode) or len(node.value) > MAX_MAPPING_KEY_COUNT:
            self.add_problem(location, f"expected `name: value` fields: {', '.join(names)}")
            return {}
        names_by_keyword = {fold_keyword(name): name for name in names}
        values: dict[str, Node] = {}
        for key_node, value_node in node.value:
            key = key_node.value if isinstance(key_node, ScalarNode) else "(key)"
            name = names_by_keyword.get(fold_keyword(key))
            key_location = location.with_field(name or key, get_line(key_node))
            if key_node.tag == _MERGE_TAG:
                self.add_problem(key_location, "merge keys are not supported; write each field")
            elif name is None:
                self.add_problem(key_location, _describe_unknown_key(key, names_by_keyword))
            elif name in values:
                first_line = get_line(values[name])
                self.add_problem(key_location, f"duplicate key; first set on line {first_line}")
            else:
                values[name] = value_node
        return {name: value for name, value in values.items() if not is_null(value)}

    def read_scalar(self, node: Node, location: Location) -> str:
        """Return the text of `node`, or an empty string after adding a problem."""
        if not isinstance(node, ScalarNode):
            self.add_problem(
                location,
                'expected text; put it in double quotes (") if it contains a colon or brackets',
            )
            return ""
        text = str(node.value)
        if node.style:
            return text
        rest_of_line = "".join(self._lines[node.end_mark.line : node.end_mark.line + 1])
        if _COMMENT_WITHOUT_SPACE.match(rest_of_line, node.end_mark.column):
            self.add_problem(
                location,
                f"YAML reads the text after {text[-40:]!r} as a comment; put the value in "
                'double quotes ("), or put a space after the # of a comment',
            )
        # A word processor replaces the quotes around a value with curly ones.
        quoted = _CURLY_QUOTED.fullmatch(text)
        return (quoted[1] or quoted[2] or "") if quoted else text

    def _describe_syntax_error(self, path: Path, error: yaml.MarkedYAMLError) -> Problem:
        line_index = error.problem_mark.line if error.problem_mark else 0
        line_text = "".join(self._lines[line_index : line_index + 1])
        message = f"invalid YAML at {line_text.strip()[:60]!r}: {error.problem}"
        if error.context and error.context_mark and error.context_mark.line != line_index:
            message += f" ({error.context}, from line {error.context_mark.line + 1})"
        hints = (hint for pattern, hint in _SYNTAX_HINTS.items() if re.search(pattern, line_text))
        if hint := next(hints, None):
            message += f"; {hint}"
        return Problem(Location(path, line_index + 1), message)


def _read_text(path: Path) -> str:
    try:
        if path.stat().st_size > MAX_MANIFEST_BYTES:
            message = f"is larger than the limit of {MAX_MANIFEST_BYTES // MEBIBYTE} MiB"
            raise ManifestError([Problem(Location(path), message)])
        content = path.read_bytes()
        # YAML and JSON allow the same Unicode encodings and byte order marks.
        return content.decode(json.detect_encoding(content))
    except OSError as error:
        problem = Problem(Location(path), f"cannot be read: {error.strerror}")
    except UnicodeDecodeError as error:
        line = error.object[: error.start].count(b"\n") + 1
        problem = Problem(Location(path, line), "is not UTF-8 text; save the file as UTF-8")
    raise ManifestError([problem])


def _describe_unknown_key(key: str, names_by_keyword: dict[str, str]) -> str:
    keyword = fold_keyword(key)
    if keyword in _DERIVED_KEYWORDS:
        return "is derived when publishing; remove it"
    if matches := get_close_matches(keyword, names_by_keyword, n=1):
        return f"unknown field; did you mean {names_by_keyword[matches[0]]}?"
    return f"unknown field; expected one of {', '.join(names_by_keyword.values())}"
