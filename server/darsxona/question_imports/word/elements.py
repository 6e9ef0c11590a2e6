"""Access to WordprocessingML by local name, which serves its transitional and strict forms."""

from xml.etree.ElementTree import Element


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def get_attribute(element: Element, name: str) -> str | None:
    return next((value for key, value in element.items() if key.endswith(f"}}{name}")), None)


def find_child(element: Element | None, *names: str) -> Element | None:
    return None if element is None else element.find("/".join(f"{{*}}{name}" for name in names))


def find_value(element: Element | None, *names: str) -> str | None:
    """Return the `val` attribute of the descendant at the path `names`."""
    child = find_child(element, *names)
    return None if child is None else get_attribute(child, "val")


def index_children(parent: Element | None, name: str, key_name: str) -> dict[str | None, Element]:
    children = [] if parent is None else parent.findall(f"{{*}}{name}")
    return {get_attribute(child, key_name): child for child in children}
