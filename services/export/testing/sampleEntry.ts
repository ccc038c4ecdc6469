import type { Entry } from "@/types/record";

export const blankEntry: Entry = {
  id: "entry",
  // Still 4 March in UTC, but 5 March where it was written.
  createdAt: Date.UTC(2027, 2, 4, 23, 30),
  updatedAt: Date.UTC(2027, 2, 9),
  utcOffsetMinutes: 60,
  status: "draft",
  source: "text",
  rawText: "",
  structuredBy: "device",
  language: "en",
  countsAgainst: "trial",
  resumeAt: "situation",
  situation: "",
  emotions: [],
  thoughts: [],
  evidenceFor: [],
  evidenceAgainst: [],
  balancedThought: "",
  balancedBelief: null,
  isHotThoughtTrue: false,
  nextStep: "",
};

const feeling = {
  intensityBefore: 50,
  isRated: false,
  intensityAfter: null,
  isAddedAfterwards: false,
};

export const sampleEntry: Entry = {
  ...blankEntry,
  status: "complete",
  rawText: "Words that were edited out.",
  situation: "My manager asked about the late report.",
  emotions: [
    {
      ...feeling,
      id: "e1",
      name: "Anxious",
      intensityBefore: 80,
      isRated: true,
      intensityAfter: 0,
    },
    { ...feeling, id: "e2", name: "Ashamed" },
    {
      ...feeling,
      id: "e3",
      name: "Relieved",
      intensityAfter: 30,
      isAddedAfterwards: true,
    },
  ],
  thoughts: [
    {
      id: "t1",
      text: "I let the team down",
      beliefBefore: 90,
      isRated: true,
      isHot: true,
    },
    {
      id: "t2",
      text: "They will fire me",
      beliefBefore: 50,
      isRated: false,
      isHot: false,
    },
  ],
  evidenceFor: [{ id: "f1", text: "It was two days late.\nShe had to ask." }],
  evidenceAgainst: [
    { id: "a1", text: "The last five were on time." },
    { id: "a2", text: " " },
  ],
  balancedThought: "I was late once, and I am usually reliable.",
  balancedBelief: 70,
  isHotThoughtTrue: true,
  nextStep: "Agree on a new date.",
};
