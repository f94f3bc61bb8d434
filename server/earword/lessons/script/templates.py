"""Everything the narrator says, as interchangeable variants.

Placeholders: {word} is the quoted headword, {kind} is "word" or "phrase", {part_of_speech} has no
article, {definition} is the quoted definition, and {meaning} is a predicate: "means {definition}"
or "is used to add a fact".
"""

WELCOME = (
    "Welcome to Earword. Today, {count} words.",
    "This is Earword, with {count} of your words.",
    "Hello, and welcome. We have {count} words today.",
    "Welcome. {count} words from your list today.",
)
METHOD = (
    "When I ask a question, try to answer out loud before you hear the answer.",
    "I'll explain each one, then ask you about it later. Answer out loud if you can.",
    "There are pauses for you to speak. Don't worry about mistakes. Trying is what counts.",
    "You'll listen, you'll speak, and now and then I'll test your memory.",
)
PREVIEW = ("Here's what's coming.", "Listen out for these.", "Here they are.")

FIRST_HEADING = ("Let's begin.", "First up.", "Here's the first one.", "We'll start with this.")
HEADING = (
    "Number {number}.",
    "Here's the next one.",
    "On to number {number}.",
    "Next up.",
    "Moving on.",
    "Now for number {number}.",
    "Let's keep going.",
    "Next {kind}.",
)
LAST_HEADING = ("One more.", "And the last one.", "Here's our last {kind}.", "And finally.")
KNOWN_HEADING = (
    "You've met this one.",
    "Now, one you know.",
    "Here's one you've studied.",
    "Now, a familiar one.",
    "You've heard this one before.",
    "Time for a review.",
)
LAPSED_HEADING = (
    "Now, a tricky one.",
    "Here's one to try again.",
    "This one was easy to forget. Let's learn it well today.",
    "This one has been hard to remember, so we'll take our time.",
    "Now, one that needs more practice.",
)
CONFIRMATION = ("That's {word}.", "Yes, {word}.", "It's {word}.")
CONFIRMATION_WITH_PART_OF_SPEECH = (
    "{word} is {article} {part_of_speech}.",
    "That's the {part_of_speech} {word}.",
    "Here, {word} is {article} {part_of_speech}.",
)

SLOWLY = ("Slowly.", "More slowly.", "Again, slowly.", "Now a little slower.", "Listen closely.")
ONE_SYLLABLE = ("Just one syllable.", "It's a single syllable.", "It has only one syllable.")
STRESS = (
    "Stress the {ordinal} syllable.",
    "{count} syllables, with the stress on the {ordinal}.",
    "The {ordinal} syllable is the strong one.",
    "It has {count} syllables. Stress the {ordinal}.",
    "The stress is on the {ordinal} syllable.",
)
TOKEN_STRESS = (
    "In {token}, stress the {ordinal} syllable.",
    "The stress in {token} is on the {ordinal} syllable.",
)
PHRASE_STRESS = (
    "Stress {tokens}.",
    "The stress falls on {tokens}.",
    "Say it as one unit, and stress {tokens}.",
)
REPEAT_WORD = ("Your turn.", "Now you.", "Say it.", "You try it.", "Repeat it.", "Try saying it.")

MEANING = ("{word} {meaning}.",)
MEANING_WITH_PART_OF_SPEECH = (
    "{word} {meaning}.",
    "The {part_of_speech} {word} {meaning}.",
    "{word} is {article} {part_of_speech}. It {meaning}.",
    "It's {article} {part_of_speech}. {word} {meaning}.",
    "As {article} {part_of_speech}, {word} {meaning}.",
)
UNSPEAKABLE_MEANING = ("Your own meaning for {word} is in the transcript.",)

FIRST_EXAMPLE = (
    "For example.",
    "In a sentence.",
    "Here it is in a sentence.",
    "Listen to how it's used.",
    "Here's an example.",
    "You might hear this.",
)
# A recall question can come between two examples, so each variant must make sense by itself.
NEXT_EXAMPLE = (
    "Another sentence.",
    "Another example.",
    "Here it is in a different situation.",
    "Someone might also say this.",
    "Here's another example.",
)
COLLOCATIONS = (
    "It often appears like this. Repeat after each one.",
    "Here are some common combinations. Say each one.",
    "Learn it with the words around it. Listen and repeat.",
    "These words often go together. Try them.",
    "You'll often hear these. Say them too.",
)
COLLOCATIONS_WITHOUT_REPEAT = ("You'll often hear:", "People often say:", "Common combinations:")
USAGE_NOTE = ("A tip.", "One thing to know.", "A note on using it.", "Keep this in mind.")
DIALOGUE = (
    "In conversation.",
    "Here's a short conversation.",
    "Listen to two people talking.",
    "Now hear it in a conversation.",
)
SAY_ALOUD = (
    "Repeat this sentence.",
    "Say this one aloud.",
    "Now listen, then say the whole sentence.",
    "Here's a sentence for you to say.",
    "Your turn. Repeat this sentence.",
    "Try saying this one.",
)

INTERRUPTION = (
    "Quick check.",
    "Think back.",
    "A question from earlier.",
    "Let's test your memory.",
    "Do you remember this?",
    "Now, a quick look back.",
)
RESUMPTION = ("Back to {word}.", "Now, more about {word}.", "Let's return to {word}.")

MEANING_QUESTION = (
    "Which {kind} {meaning}?",
    "What {kind} {meaning}?",
    "Say the {kind} that {meaning}.",
    "It {meaning}. What is it?",
    "Here's a clue: {definition}. What's the {kind}?",
    "Can you remember the {kind} that {meaning}?",
    "This {kind} {meaning}. What is it?",
)
GAP_QUESTION = (
    "Fill the gap.",
    "What's missing?",
    "Complete this.",
    "Which {kind} fits here?",
    "Listen, and say the missing {kind}.",
    "What goes in the gap?",
)
USED_FORM = ("Here, it's {form}.", "In this sentence, {form}.")
COLLOCATION_QUESTION = (
    "One {kind} completes both of these. Which?",
    "The same {kind} is missing twice. What is it?",
    "Which {kind} fits both?",
    "Two gaps, one answer. What is it?",
)
INITIAL_QUESTION = (
    "Which {kind} from today starts with the letter {letter}?",
    "One of today's words begins with the letter {letter}. Which?",
    "Can you remember one that starts with the letter {letter}?",
)
POSITION_QUESTION = ("What was number {number} today?", "Which one came {ordinal} in this lesson?")
DEFINITION_INTRODUCTION = (
    "Now think about the meaning.",
    "Here's one to explain.",
    "Listen to this.",
)
DEFINITION_QUESTION = (
    "What does {word} mean?",
    "How would you explain {word}?",
    "Can you say what {word} means?",
)

PRACTICE_HEADING = (
    "Now let's practice using them.",
    "Time to mix them up and get you talking.",
    "You've met today's words. Now for some practice.",
)
BUILD_UP = (
    "Let's build a sentence with {word}, starting from the end. Repeat each part.",
    "Here's {word} in a sentence, piece by piece, from the end. Say each piece.",
    "Let's say a sentence with {word} in parts, last part first. Repeat what you hear.",
    "Now a sentence with {word}, one step at a time, from the end. Repeat each step.",
)
SLOW_REPEAT = (
    "Say this sentence with {word}, slowly first.",
    "Take your time with this one. Listen for {word}, then repeat.",
    "Here's {word} in a slow sentence. Copy the rhythm.",
)
NATURAL_SPEED = ("Now at normal speed.", "And now faster.", "Once more, at full speed.")
ROLE_PLAY = (
    "Let's act out the conversation with {word}. First, repeat your line.",
    "Time for a role play with {word}. Here's your line. Repeat it.",
    "You take the second part in the conversation with {word}. Practice it first.",
    "Remember the conversation with {word}? The reply is yours. Say it once now.",
)
ROLE_PLAY_CUE = (
    "Now I'll start, and you reply.",
    "Ready? Answer me.",
    "I speak, then you.",
    "Now reply to this.",
)
ROLE_PLAY_MODEL = (
    "Here's the reply.",
    "Compare it with this.",
    "Did it sound like this?",
    "Here it is again.",
)
OWN_SENTENCE = (
    "Now make your own sentence with {word}.",
    "Think of a situation where you could use {word}. What would you say?",
    "Imagine you're talking to a friend. Say something with {word}.",
    "Over to you. Use {word} in a sentence of your own.",
    "How would you use {word}? Make up a sentence, and say it.",
)
OWN_SENTENCE_MODEL = ("Here's one possibility.", "You could say this.", "Here's one we heard.")
OWN_COLLOCATION_SENTENCE = (
    "Make a sentence of your own that includes this.",
    "Here's part of a sentence. You add the rest.",
    "Turn these words into a full sentence.",
)
OWN_QUESTION = (
    "Now ask me a question that uses {word}.",
    "Think of a question with {word} in it, and ask it out loud.",
    "What could you ask someone, using {word}? Say your question.",
)
SPELLING_QUESTION = (
    "How do you spell the word you hear?",
    "Listen. Can you spell it?",
    "Listen, then spell it out loud.",
)
SPELLING_INTRODUCTION = (
    "Now some spelling.",
    "Now think of the letters.",
    "A spelling check.",
)
RHYTHM = (
    "Let's check the rhythm of {word}. Repeat the beat first, then the {kind}.",
    "Here's the beat of {word} on its own, and then the {kind}. Copy each one.",
    "Listen for the strong syllable in {word}. First just the beat, then the {kind}. Repeat them.",
)

QUIZ_HEADING = (
    "Now, a quiz.",
    "Time for a quiz.",
    "Let's see what you remember.",
    "Now for the last questions.",
)
RECAP_HEADING = ("To recap.", "Once more, then.", "Here's what you learned today.", "Let's sum up.")
RECAP_MEANING = ("It {meaning}.", "This one {meaning}.", "Remember, it {meaning}.")
FAREWELL = (
    "Well done. See you next time.",
    "That's all. Nice work.",
    "That's the lesson. Try to use one of these today.",
    "Good work. Listen out for them this week. You'll start to notice them.",
)

# Replacements for the variants that imply several words, in a lesson that teaches one.
SINGLE_WORD_VARIANTS: dict[tuple[str, ...], tuple[str, ...]] = {
    WELCOME: ("Welcome to Earword. Today, just one word.",),
    METHOD: (
        "When I ask a question, try to answer out loud before you hear the answer.",
        "I'll explain it, then ask you about it. Answer out loud if you can.",
    ),
    FIRST_HEADING: ("Let's begin.", "Here it is."),
    KNOWN_HEADING: ("You've met this one.", "You've heard this one before."),
    LAPSED_HEADING: (
        "It's a tricky one.",
        "This one was easy to forget. Let's learn it well today.",
    ),
    INITIAL_QUESTION: ("Today's {kind} starts with the letter {letter}. What is it?",),
    POSITION_QUESTION: ("What was today's {kind}?",),
    PRACTICE_HEADING: ("Now let's practice using it.", "Time to get you talking."),
    QUIZ_HEADING: ("Now, a quiz.", "Let's see what you remember."),
    FAREWELL: (
        "Well done. See you next time.",
        "That's the lesson. Try to use it today.",
        "Good work. Listen out for it this week. You'll start to notice it.",
    ),
}

NUMBER_NAMES = "one two three four five six seven eight nine ten".split()  # noqa: SIM905
ORDINAL_NAMES = "first second third fourth fifth sixth seventh eighth ninth tenth".split()  # noqa: SIM905
