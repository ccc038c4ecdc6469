import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @midAdverb? @minding, tycker|tror|hatar|tänker @other, @other tyckte|trodde|tänkte, ingen ~2 som @minding|vill
  @other vill ~2 inte|bara|aldrig, @other inte vill, ingen vill|lyssnar, vill ~2 bli av med mig, inte ~2 på allvar
  @guess ~2 @upset, @upset på mig, tröttnat på mig, utnyttjar|undviker ~1 mig, skrattar|pratar|pratade|snackar|snackade ~2 åt|om mig, ser ner på mig
  med flit|vilje, avsiktligt|medvetet, bakom min rygg, bakom ryggen, för att såra|jävlas|reta, struntar|skiter ~1 i mig
`;

export const PREDICTION = `
  kommer ~2 aldrig|alltid|@guess, aldrig|alltid kommer|kommer_att|ska, ingen|alla|inget|ingenting kommer, kommer ~5 @calamity, ska ~2 @calamity
  kommer ~2 inte ~2 klara|gå|funka|fungera|hinna|orka|lyckas|få|hitta|kunna, blir|får|hittar|klarar|lär ~3 aldrig
  tänk om, vad händer om, för alltid|evigt, resten av mitt? liv|livet, aldrig mer, får ~1 sparken, blir ~2 värre|sparkad|utskrattad
`;

export const BLAME = `
  mitt|hans|hennes|deras|ditt eget? fel, på grund av mig, beror ~2 på mig, skylla mig själv, min skuld
  förstör|förstörde|förstört|sabbar|sabbade|sabbat ~3 allt|allting|alltid|hela|det, har ~2 misslyckats|svikit, svek|sviker ~1 alla|dem|honom|henne|min|mina
  gör|gjort|gjorde ~3 besviken|besvikna, om jag bara
`;

export const SHOULD = `
  borde|bör, skulle ~2 ha >@supine, måste jag? ~2 perfekt|alltid|allt|stark|duktig|klara, får jag? inte >göra|misslyckas|vara|visa
`;

export const LABEL = `
  är jag|han|hon|de? @shade? @shade? @shade? en|ett|världens? @word? @harsh|@insult
  är jag|han|hon? @shade? @shade? en|världens @word? @poor|besvikelse, ingen bra, inte ~2 tillräckligt|bra_nog, inte ~1 värd, inget värd
  duger ~2 inte|ingenting|inget|aldrig, inte duger, räcker ~2 inte till, vilken|vilket|sådan @insult
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, kommer ~2 att`,
    absolute:
      "alltid|aldrig|alla|allt|allting|ingen|inget|ingenting|jämt|ständigt, varje gång, hela tiden",
    label: `${LABEL}, jag är @shade? @poor`,
    blame: BLAME,
    should: `${SHOULD}, jag måste`,
  },
  guesses: `
    ${MIND_READING}
    @guess, verkar|verkade|känns|kändes, jag tror|känner|antar|misstänker|gissar, en känsla, jag bara vet, jag vet bara
  `,
  harm: `
    @assault han|hon|de|till|på|sig_på? mig|oss|barnen|mina_barn
    blev|blir|blivit ~2 slagen|misshandlad|hotad|våldtagen|tvingad|överfallen|förföljd|ofredad|strypt
    hotade|hotar|hotat ~4 döda|slå|skada, kastade|kastar ~3 på|mot mig, gav|ger|fick ~2 örfil|stryk, tog|tar stryptag
    våldsam|våldtäkt|misshandel|övergrepp|våld_i_nära, mot min vilja, till sex, låste|låser in mig, höll|håller fast mig
    rädd för mitt liv, inte trygg|säker hemma
  `,
  notHarm: `
    det|tanken slog|slår mig, slog|slår det mig, slog|slår mig att|ner|i_schack|i_tennis|på_knät, jag slog|skadade|skadar|tvingade|tvingar mig, tvinga* mig själv
  `,
};
