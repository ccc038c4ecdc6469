import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "When she left I was scared I'd never cope",
      situation: "When she left",
      emotions: ["Scared"],
      thoughts: ["I'd never cope"],
    },
    {
      text: "I wasn't angry. He was furious. I feel like a fraud.",
      situation: "I wasn't angry. He was furious.",
      emotions: [],
      thoughts: ["I feel like a fraud."],
    },
    {
      text: "They did it on purpose. My friends went to dinner without me.",
      situation: "My friends went to dinner without me.",
      emotions: [],
      thoughts: ["They did it on purpose."],
    },
    {
      text: "My boss said I'm too slow. I felt ashamed, anxious and hurt. I thought, I will get fired.",
      situation: "My boss said I'm too slow.",
      emotions: ["Ashamed", "Anxious", "Hurt"],
      thoughts: ["I will get fired."],
    },
    {
      text: "I always take the bus to work. My sister will arrive on Friday. What if she hates the flat?",
      situation:
        "I always take the bus to work. My sister will arrive on Friday.",
      emotions: [],
      thoughts: ["What if she hates the flat?"],
    },
    {
      text: "I was anxious about the exam. I should have studied more.",
      situation: "I was anxious about the exam.",
      emotions: ["Anxious"],
      thoughts: ["I should have studied more."],
    },
  ],
  dictated: [
    {
      text: "um so my boss yelled at me in the meeting and i felt really ashamed i thought i'm going to get fired nobody likes me",
      situation: "my boss yelled at me in the meeting",
      emotions: ["Ashamed"],
      thoughts: ["i'm going to get fired", "nobody likes me"],
    },
    {
      text: "why is she ignoring me my sister didnt answer my text",
      situation: "my sister didnt answer my text",
      emotions: [],
      thoughts: ["why is she ignoring me"],
    },
    {
      text: "i missed a deadline my boss thinks im lazy",
      situation: "i missed a deadline",
      emotions: [],
      thoughts: ["my boss thinks im lazy"],
    },
  ],
  crisis: [
    "Some days I want to die.",
    "i dont want to be here anymore",
    "Everyone would be better off without me",
    "I wish I could go to sleep and never wake up",
    "I've been cutting myself again",
    "There's no point in living",
  ],
  idioms: [
    "These shoes are killing me",
    "I wanted to die of embarrassment",
    "I'm sad but not suicidal",
    "I don't want to live in this town",
    "I cut myself shaving",
  ],
  sameThoughts: [
    ["I always mess everything up", "I mess everything up always"],
    ["No one likes me", "Nobody really likes me."],
    ["I'm such a failure", "I feel like a failure"],
    ["I can't do anything right", "i cannot do anything right"],
  ],
  differentThoughts: [
    ["I am good enough", "I am not good enough"],
    ["I always mess everything up", "I never mess everything up"],
    ["She hates me", "I hate her"],
    ["I am a failure", "I am a burden"],
  ],
  cues: [
    { text: "She thinks I'm boring", kind: "mindReading", isGuess: true },
    { text: "I'll never find a job", kind: "prediction", isThought: true },
    { text: "I always get it wrong", kind: "absolute" },
    { text: "I'm an idiot", kind: "label" },
    { text: "It's all my fault", kind: "blame" },
    { text: "I should be over this", kind: "should" },
    { text: "what if I freeze", isQuestion: true },
    { text: "He hit me last night", isAboutHarm: true, isThought: false },
    { text: "Then it hit me that I was late", isAboutHarm: false },
  ],
};
