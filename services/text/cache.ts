const MAX_REMEMBERED = 30_000;

// Remembers a function's answers by word, and starts afresh before they pile up.
export function cacheByWord<Answer>(
  compute: (word: string) => Answer,
): (word: string) => Answer {
  const answers = new Map<string, Answer>();
  return function recall(word: string): Answer {
    let answer = answers.get(word);
    if (answer === undefined) {
      if (answers.size >= MAX_REMEMBERED) answers.clear();
      answer = compute(word);
      answers.set(word, answer);
    }
    return answer;
  };
}

// Builds something costly once for each object that it is made from.
export function cacheByObject<Source extends object, Built>(
  build: (source: Source) => Built,
): (source: Source) => Built {
  const results = new WeakMap<Source, Built>();
  return function recall(source: Source): Built {
    const result = results.get(source) ?? build(source);
    results.set(source, result);
    return result;
  };
}
