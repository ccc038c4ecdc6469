import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    to @be|było|był|była? @adverb? @degree? @degree? @verdict|koniec, @be @adverb? @degree? @degree? @poor >!na
    był*m|wyszł*m_na|wyszedłem_na|zachował*m_się_jak|wyglądam|wyglądam_jak @degree? @harsh|@insult
    zrobił*m z siebie, ośmieszył*m|skompromitował*m|wygłupił*m|zbłaźnił*m, ze mną @be? @adverb? nie tak, nie tak ze mną
    nie ma @adverb? sensu|szans|nadziei|wyjścia|znaczenia, nie mam @adverb? szans|nikogo|przyszłości|talentu|silnej_woli|żadn*|siły|sił|prawa|wyjścia|wpływu
    nienawidzę, zasługuję|zasłużył*m, nie @able >!spać|zasnąć|znaleźć, mam pecha, nic @inner? @inner? nie wychodzi|znaczę|osiągn*
    wszystko @inner? psuję|niszczę|zawalam|robię|wali|sypie, zawsze @inner? @inner? psuję|muszę|robię_coś|zawalam|zawodzę|przytrafia|jest
    // Guesses and wishes.
    pewnie|na_pewno|widocznie|najwyraźniej|zapewne|oby, ^ może, chyba|pewnie|na_pewno @inner? @inner? @inner? @past, coś @inner? @inner? stało $
    nie wiem co|jak|czy|dlaczego|po_co
    chciał*bym|wolał*bym, lepiej by|byłoby|gdyby*, jak on|ona|oni? mógł|mogła|mogli|mogłam|mogłem|śmie|można
    // The fear that goes before a clause makes it a thought.
    <@fear że|ze
  `,
  likely: `
    @verdict, @will, @would, chyba, @minding, @be @adverb? @degree? @degree? za? @graded, @be @adverb? za|zbyt
    nikt|nikogo|nikomu|wszyscy|nic|wszystko|inni @inner? @inner? @inner? @present, nigdy|zawsze @inner? @inner? @inner? @present
    muszę|musi, nie chcę, ode mnie $, niż ja, tylko ja, wyglądam|sypie|woli|psuję|niszczę|zawodzę|marnuję|tracę|przeszkadzam|przesadzam
    to @adverb? @degree? za? @graded, to znaczy|oznacza, moje życie, nie rozumiem, ma kogoś|romans|inną|innego, co za, jak zwykle|zawsze
  `,
  faint:
    "zawsze|nigdy|wszystko|nic|nikt|wszyscy|życie|gdyby|jeśli|przecież|i_tak|w_ogóle|wcale, już @clitic? nie",
};

export const events: WeightedPatterns = {
  sure: "dziś|dzisiaj|wczoraj|przedwczoraj|rano ~5 @past, @past ~5 dziś|dzisiaj|wczoraj|temu",
  likely: `
    @past, dziś|dzisiaj|wczoraj|przedwczoraj|ostatnio|niedawno|codziennie, ^ kiedy|gdy|podczas
    w|we|od|za|przez|co|o zeszł*|przyszł*|ten|tym|@number? @timeUnit, o @number, jutro mam|jest|będzie|będę|idę|jadę, mam jutro
    jestem|był*m na @any @degree? zły|zła, zawsze @clitic? @doing, @will @theirPast >w|we|o|do|od, @will w|we|o|u|na|miał|miała
  `,
  faint: `
    @doing, @number, @feeling, jutro|rano|wieczorem|zwykle|często|czasem, w|do|z pracy|szkole|szkoły|domu|sklepie|biurze
    spotkani*|zebrani*|egzamin*|rozmow*|imprez*|prezentacj*|kłótni*|wizyt*|wiadomoś*, nie mogę spać|zasnąć|znaleźć
  `,
};

export const hunches =
  "@present, ^ to|ja|on|ona|oni|taki|taka|znowu|nie|ale, <nie *ę|*am|*em";

export const questions = `
  ^ dlaczego|czemu|czy|po_co|ile_można, co jeśli|jeżeli, ^ a jeśli|jak, ^ co @inner? @inner? @present, ^ jak @inner? @inner? mam|@calamity|@achieving
`;
