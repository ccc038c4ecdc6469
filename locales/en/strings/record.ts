export const sections = {
  situation: "Situation",
  emotions: "Emotions",
  thoughts: "Thoughts",
  evidenceFor: "Evidence for",
  evidenceAgainst: "Evidence against",
  balancedThought: "Balanced thought",
  feelingsAfterwards: "Feelings afterwards",
} as const;

export const record = {
  title: "Thought record",
  date: "{{date, day}} · {{date, time}}",
  empty: "Not filled in",
  hotThought: "Hot thought",
  belief: "Belief",
  beliefOf: "Belief: {{value}}/100",
  before: "Before",
  after: "After",
  notRated: "Not rated",
  newFeeling: "New feeling",
  nextStep: "One next step",
  thoughtIsTrue: "This thought is true",
  originalWords: "Original words",
  notTherapy:
    "CBT Journaling is a self-help tool. It is not therapy, medical advice or a crisis service.",
} as const;
