import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    burro|burra|burros|estúpid*|idiota*|imbecil|inútil|inúteis|patétic*|incompetente*|fracassad*|perdedor*|medíocre*|otári*|trouxa
    feio|feia|gordo|gorda|preguiços*|fraco|fraca|covarde*|egoísta*|estranh*|esquisit*|louco|louca|maluc*|ridícul*|chato|chata
    irresponsáve*|incapaz|incapazes|insuportáve*|insuficiente|inferior|invisível|insignificante|desastrad*|lerd*|imprestáve*
    mentiros*|hipócrita*|cruel|tóxic*|grosso|grossa|ingrat*|imatur*|arrogante*|falso|falsa|falsos|falsas|nojent*|babaca*|folgad*
    manipulador*|impostor*|descartável|desinteressante|sem_graça|mal_educad*|sem_noção
    fracasso|desastre|peso_morto|fardo|estorvo|fraude|farsa|lixo|merda|bosta|porcaria|monstro|zero_à_esquerda|caso_perdido
  `,
  poor: `
    ruim|ruins|mau|má|péssim*|terríve*|horríve*|horroros*|pior|injust*|impossível|absurd*|inaceitável|imperdoável
    humilhante|vergonhos*|pesadelo|inferno|catástrofe|perda_de_tempo|falta_de_respeito|ferrad*|fodid*|sacanagem
  `,
  // Ordinary adjectives, which judge only as a predicate: "é difícil", "não sou inteligente".
  graded: `
    bom|boa|bons|boas|melhor|melhores|difícil|fácil|justo|normal|inteligente*|bonit*|atraente|forte|capaz|digno|digna|importante
    interessante|suficiente|perfeit*|especial|grave|perigos*|possível|sozinh*|velho|velha|lento|lenta|diferente|perdid*|errad*|certo
    preparad*|responsável|sensível|decepção|vergonha|problema|erro|peso|piada|único|única|demais|iguais|amad*
  `,
  verdict: "@harsh, @poor",
  calamity: `
    fracassar|reprovar|rodar|perder|demitir|mandar_embora|morrer|deixar|largar|abandonar|odiar|rir|zoar|julgar|rejeitar|trair
    estragar|falhar|errar|travar|pensar|achar|descobrir|perceber|piorar|ficar|acabar|terminar|esquecer|surtar
    poder|ser|conseguir|encontrar|arrumar|mudar|querer|gostar|amar|perdoar|acontecer|melhorar|dar_errado|dar_certo|dar_conta|passar_vergonha|ir_mal
  `,
  upset:
    "bravo|brava|bravos|chatead*|irritad*|cansad*|decepcionad*|magoad*|puto|puta|com_raiva|de_saco_cheio|com_vergonha",
  scheming: `
    ignorando|evitando|julgando|mentindo|enganando|traindo|usando|rindo|zoando|escondendo|aproveitando|manipulando|fingindo
    enrolando|testando|falando_mal|falando_de_mim
  `,
  quality: `
    talento|futuro|jeito|conserto|solução|sentido|saída|sorte|amigos|amigas|valor|direito|capacidade|respeito|força*|vida|chance*|ninguém
  `,
  fear: "medo|pavor|receio|preocupa|preocupad*|assusta|apavora|apavorad*",
};
