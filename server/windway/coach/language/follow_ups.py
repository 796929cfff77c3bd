"""Recognition of messages that only make sense after an earlier answer."""

import re
from typing import Literal

FollowUp = Literal["why", "more"]

_OPENING = (
    r"(?:(?:ok|okay|thanks|thank you|but|and|so|hmm|sorry|please|yes|cool|(?:can|could) you) )*"
)
_CLOSING = (
    r"(?: (?:please|though|then|exactly|again|coach|(?:about |on |for |with )?(?:that|this|it)))*"
)
_PATTERNS: dict[FollowUp, str] = {
    "why": (
        r"why|y|why not|why so|how come|how so|what for|whats the (?:reason|point)(?: of)?"
        r"|why(?:s| is| does| do| would| should| will)(?: i)?(?: do| need)? (?:that|this|it)"
        r"(?: happen| happening| work| help| matter| important| so)?"
        r"|how (?:does|will|would) (?:that|this|it) (?:help|work)|what causes|explain(?: why)?"
        r"|i dont (?:understand|get)|what do you mean|what does (?:that|this) mean|huh|really"
    ),
    "more": (
        r"(?:(?:tell|give|show) me |say |explain |any |some )*(?:a bit |a little )?more"
        r"(?: details?| tips?| info| ideas| advice)?|go on|continue|keep going|elaborate|and|yes"
        r"|(?:is there )?anything else(?: i can (?:do|try))?"
        r"|what else(?: (?:can|should) i (?:do|try))?"
        r"|then what|(?:any other|another) (?:tips?|ideas?|suggestions?|advice|way)|how"
        r"|how (?:do|can|should) i (?:do|fix|practi[sc]e|stop) (?:that|this|it)"
        r"|(?:for )?how (?:long|often)(?: should i do)?|(?:give me )?an example"
        r"|(?:give me|is there|got|any)(?: an| any| some)? exercises? for"
        r"|(?:i tried (?:that|it) (?:and |but )?)?(?:that |it |its )?(?:still )?"
        r"(?:didnt|doesnt|not|isnt) (?:work|working|help|helping)|i (?:already )?tried"
    ),
}


def find_follow_up(corrected_text: str) -> FollowUp | None:
    for follow_up, pattern in _PATTERNS.items():
        if re.fullmatch(rf"{_OPENING}(?:{pattern}){_CLOSING}", corrected_text):
            return follow_up
    return None
