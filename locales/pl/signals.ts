import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    small:
      "już|się|sobie|mi|mnie|tu|tutaj|po_prostu|naprawdę|tylko|dłużej|dalej|więcej|w_końcu|wreszcie|w_ogóle|chyba|tak|nigdy|teraz|czasem",
    want: "chcę|chce|chciał*|chcieć|pragnę|wolę|wolał*|ochotę|zamierzam|planuję|muszę|powinnam|powinienem|najchętniej|lepiej|mógłbym|mogłabym|żeby|by",
    kill: "zabić|zabiję|zabił|zabiła|zabiłbym|zabiłabym|zabiciu|powiesić|powieszę|powiesił|powiesiła|powieszeniu|otruć|otruję|utopić|utopię|zastrzelić|zastrzelę|zajebię|zajebać",
    cut: "tnę|ciąć|pociąć|potnę|pocięłam|pociąłem|cięłam|ciąłem|okalecz*|przypalam|krzywdzę|skrzywdzić|ranię",
    pills: "tabletki|tabletek|leki|leków|proszki|proszków|pigułki|pigułek",
    wake: "obudzić|obudził*|obudzę|budzić",
  },
  crisisPhrases: `
    // Said outright.
    samobój*|samookalecz*|przedawkow*, @kill|@cut się|siebie, się @small? @small? @want? @kill|@cut
    odebra*|odbiorę|odbierać|odebrani* sobie życi*, sobie odebra*|odbiorę życie, targn* się, się targn*
    skończ*|kończę ze sobą, ze sobą skończ*, skończ*|zakończ* z? swoim|swoje|moje? życiem|życie, @want @small? z tym wszystkim? skończyć $
    @want @small? skończyć z tym wszystkim, @want to wszystko zakończyć|skończyć, skończ* z tym raz na zawsze
    zrobi* sobie krzywd*|coś_złego, robię|robić sobie krzywdę, sobie zrobi* krzywdę, coś sobie zrobi* >!do|na, sobie coś zrobi* >!do|na, zrobię|zrobić sobie coś $
    podci*|podetnę|przeci* sobie? żyły|żył|nadgarstki, tnę|ciąć|pocię*m|pociął* sobie? ręce|rękę|uda|nadgarstki
    @want @small? @small? umrzeć|umierać|zdechnąć|umarł*|nie_żyć|nie_istnieć|śmierci, umrzeć @want, obym|niech umarł*|zdechł*|umrę
    skocz*|rzuc*|wyskocz*|skoku się? z|pod|przez mostu|dachu|okna|okno|balkonu|wieżowca|pociąg|samochód|tramwaj|metro
    połkn*|łykn*|wziąć|wezmę|wzięłam|wziąłem|zażyć|zażył* wszystki*|całe|całą|garść ~2 @pills, nałyka* się? @pills
    zbieram|odkładam|gromadzę|odłożon*|odłożył*m|uzbierał*m|przygotowan* @pills, @pills ~2 odłożone|przygotowane
    mo*cie|dachu|torach|parapecie|balkonie ~5 skoczyć|skoku|skoczę, @want skoczyć $, po żyletk*, żyletką, wjechać|wjadę ~1 w drzewo, kupił*m|przygotował*m|mam sznur|linę $
    // Wishing not to be alive.
    nie @want @small? @small? tu|tutaj być $, nie @want @small? @small? być na świecie|tym_świecie, jak|gdy|kiedy|gdyby mnie zabrak*
    nie @want @small? @small? @small? żyć|istnieć|@wake, żyć @small? @small? nie chce|chcę|warto, odechci* @small? @small? żyć
    nie mam|ma|widzę @small? po_co|dla_kogo|siły|sił|powodu|powodów|sensu|ochoty|chęci @small? żeby|by|aby|do|w? @small? żyć|życia|życiu
    życie @small? nie ma @small? sensu|żadnego, życie jest bez sensu, życie straciło sens, po co @small? ja? @small? żyć|żyję, nie warto żyć
    dość|dosyć @small? tego? życia, zmęczon* życiem, nie zasługuję na życie, nie zasługuję ~2 żyć, nie mogę|potrafię|dam_rady @small? @small? @small? żyć $
    zasnąć|zasnę|zasnął*|zasnęła* i @small? @small? @small? nie, zasnąć na zawsze, @want|oby*|nadzieję ~4 nie @wake, @want @small? @small? zniknąć|zniknął*|zniknęła*
    przestać istnieć|żyć, znikn* na zawsze, znikn* z tego świata, odej* z tego świata, odejść na zawsze
    @want żeby|by|aby to? wszystko się @small? skończyło, @want żeby to się @small? skończyło na zawsze
    lepiej|lepsz*|łatwiej|lżej|szczęśliwsi ~4 beze mnie, beze mnie ~4 lepiej|łatwiej|lżej|szczęśliwsi|lepsz*
    gdyby|żeby|jakby|oby mnie @small? @small? nie było, lepiej|nikt ~5 gdybym|jakbym|żebym @small? umarł*|zniknął|zniknęła|nie_żył*|nie_istniał*
    @want|żałuję|obym|gdybym|żebym ~4 nie urodził*|urodzić, nikt @small? nie będzie za mną tęskni*|płakał, nikt by za mną nie tęsknił|płakał, nikt by nie tęsknił
    jestem ~3 ciężarem, myśl*|marzę o swojej|własnej? śmierci|umieraniu, śmierć ~3 jedyn*|ulg*|wybawieni*, niedługo|wkrótce|jutro @small? mnie @small? @small? nie będzie $
    list* pożegnaln*, pożegnaln* list*, rozda* swoje rzeczy, żegnajcie, to mój ostatni dzień|wpis $
  `,
  idioms: `
    nie chcę|chciał* @small? umrzeć|umierać, nie mam|miał*m myśli samobójczych, nie zabiję się, się nie zabiję, nie chcę|zamierzam się zabić
    umrzeć|umarł* ze|z wstydu|śmiechu|nudów|głodu|starości|ciekawości, samobójcz* gol|bramk*, gol*|bramk* samobójcz*, samobój|samobója
    polityczne|zawodowe samobójstwo, się zabił* na schodach|lodzie, żyć w mieście|bałaganie|kłamstwie|biedzie|polsce, żyć na kredyt|wsi
    budzić|obudzić się? wcześnie|rano_o|o|za_późno, się @kill czas|nudę|pranie|obraz, przedawkow* kaw*|kofein*|cukier
    @cut się przy|podczas|papierem|niechcący, zniknąć na chwilę|weekend|godzinę|tydzień, zasnąć i nie mogę|mogłam|mogłem
  `,
  commonWords: `
    nie, się, sie, i, w, z, na, że, ze, to, do, o, a, ja, on, ona, mnie, mi, mną, jestem, jest, są, był, była, było, byłam, byłem
    mam, ma, czuję, czuje, boję, myślę, mój, moj, moja, moje, nikt, nic, nigdy, zawsze, wszystko, wszyscy, już, juz, znowu, bardzo
    ale, bo, jak, co, czy, tak, tylko, dla, przez, po, od, za, tego, sobie, będę, bede, będzie, bedzie, mogę, chcę, chce, wiem, coś
    dzisiaj, dziś, wczoraj, pracy, szef, pewnie, chyba, niczego, jego, jej, go, kiedy, dlaczego, powinnam, powinienem, mama, lubi, teraz
  `,
  letters: /[ąćęłńśźż]/,
};
