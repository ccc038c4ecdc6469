import type { Translation } from "../translations";

export { pl as dateLocale } from "date-fns/locale/pl";

export const strings = {
  sections: {
    situation: "Sytuacja",
    emotions: "Emocje",
    thoughts: "Myśli",
    evidenceFor: "Dowody za",
    evidenceAgainst: "Dowody przeciw",
    balancedThought: "Myśl wyważona",
    feelingsAfterwards: "Emocje potem",
  },
  record: {
    title: "Zapis myśli",
    date: "{{date, day}} · {{date, time}}",
    empty: "Nie wypełniono",
    hotThought: "Gorąca myśl",
    belief: "Wiara w myśl",
    beliefOf: "Wiara w myśl: {{value}}/100",
    before: "Przed",
    after: "Po",
    notRated: "Bez oceny",
    newFeeling: "Nowa emocja",
    nextStep: "Następny krok",
    thoughtIsTrue: "Ta myśl jest prawdziwa",
    originalWords: "Pierwotne słowa",
    notTherapy:
      "CBT Journaling to narzędzie samopomocy. Nie jest terapią, poradą medyczną ani pomocą kryzysową.",
  },
  common: {
    back: "Wstecz",
    cancel: "Anuluj",
    close: "Zamknij",
    continue: "Dalej",
    delete: "Usuń",
    loading: "Wczytywanie",
    retry: "Ponów",
    readFailed: "Nie udało się odczytać dziennika. Nic nie zostało usunięte.",
    changeFailed: "Nie udało się i nic się nie zmieniło. Spróbuj ponownie.",
    crashed: "Na tym ekranie coś poszło nie tak. Twoje zapiski są zachowane.",
  },
  startup: {
    title: "Nie udało się otworzyć dziennika",
    elsewhere:
      "Dziennik jest otwarty w innej karcie. Zamknij ją, aby kontynuować tutaj.",
    keyUnreadable:
      "Nie udało się odczytać klucza do dziennika. Nic nie zostało usunięte. Odblokuj telefon lub uruchom go ponownie i spróbuj jeszcze raz.",
    damaged: "Plik dziennika wygląda na uszkodzony. Nic nie zostało usunięte.",
    newerVersion:
      "Ten dziennik zapisano w nowszej wersji aplikacji. Zaktualizuj ją, aby go otworzyć.",
    diskFull:
      "Na urządzeniu brakuje miejsca. Zwolnij trochę i spróbuj ponownie.",
    cipherMissing:
      "Ta wersja aplikacji nie może zaszyfrować dziennika, więc pozostaje on zamknięty. Zaktualizuj aplikację.",
    unknown:
      "Nic nie zostało usunięte. Spróbuj jeszcze raz lub uruchom aplikację ponownie.",
    startFresh: "Zacznij nowy dziennik",
    discardTitle: "Usunąć nieczytelny dziennik?",
    discardBody: "Wpisy przepadną na zawsze, chyba że masz kopię zapasową.",
  },
  onboarding: {
    step: "Krok {{step}} z {{total}}",
    next: "Dalej",
    accept: "Rozumiem",
    methodTitle: "Rozplącz trudną chwilę",
    methodBody:
      "Powiedz lub napisz, co się stało. Aplikacja to uporządkuje i przeprowadzi Cię przez siedem krótkich kroków.",
    privacyTitle: "Twoje słowa zostają u Ciebie",
    privacyBody:
      "Twój głos i wpisy zostają na tym urządzeniu. Bez konta i bez śledzenia. AI w chmurze działa tylko wtedy, gdy ją włączysz.",
    noticeTitle: "Samopomoc, nie terapia",
    noticeBody:
      "To narzędzie do samodzielnej pracy technikami terapii poznawczo-behawioralnej (CBT). Nie jest terapią, poradą medyczną, opieką specjalisty ani pomocą kryzysową. W zagrożeniu lub kryzysie zadzwoń pod numer alarmowy albo na telefon zaufania.",
  },
  journal: {
    title: "Dziennik",
    newEntry: "Nowy wpis",
    search: "Szukaj",
    clearSearch: "Wyczyść wyszukiwanie",
    emptyTitle: "Nie ma jeszcze wpisów",
    emptyBody: "Gdy coś Ci ciąży, zacznij tutaj. Wystarczy jedno zdanie.",
    noMatches: "Brak pasujących wpisów. Wpisz mniej słów.",
    draft: "Szkic",
    complete: "Ukończony",
    trial_one: "Na próbę: został {{count}} wpis z {{total}}",
    trial_few: "Na próbę: zostały {{count}} wpisy z {{total}}",
    trial_many: "Na próbę: zostało {{count}} wpisów z {{total}}",
    trial_other: "Na próbę: zostało {{count}} wpisu z {{total}}",
    allowance: "AI: użyto {{used}} z {{total}} w tym miesiącu",
  },
  capture: {
    prompt: "Co się stało? Jakie pojawiły się uczucia i myśli?",
    reflection: "Twoja refleksja",
    writeInstead: "Wolę pisać",
    speakInstead: "Wolę mówić",
    blank: "Zacznij od pustego zapisu",
    needsWords: "Najpierw dodaj kilka słów albo zacznij od pustego zapisu.",
    length: "Znaki: {{length, number}} z {{limit, number}}",
    tooLong_one:
      "To o {{count, number}} znak więcej niż limit ({{limit, number}}). Nic nie zostało ucięte. Skróć tekst, aby przejść dalej.",
    tooLong_few:
      "To o {{count, number}} znaki więcej niż limit ({{limit, number}}). Nic nie zostało ucięte. Skróć tekst, aby przejść dalej.",
    tooLong_many:
      "To o {{count, number}} znaków więcej niż limit ({{limit, number}}). Nic nie zostało ucięte. Skróć tekst, aby przejść dalej.",
    tooLong_other:
      "To o {{count, number}} znaku więcej niż limit ({{limit, number}}). Nic nie zostało ucięte. Skróć tekst, aby przejść dalej.",
  },
  voice: {
    start: "Zacznij nagrywać",
    stop: "Zatrzymaj nagrywanie",
    idle: "Dotknij i mów. Twój głos zostaje na tym urządzeniu.",
    listening: "Słucham…",
    endingSoon: "Nagrywanie kończy się po 5 minutach.",
    language: "Język mówienia",
    download: "Pobierz język",
    downloadStarted: "Telefon pobiera język. W tym czasie możesz pisać.",
    openSettings: "Otwórz Ustawienia",
    permissionDenied:
      "Aplikacja nie ma dostępu do mikrofonu. Zezwól na niego w Ustawieniach albo wpisz tekst.",
    downloadable:
      "Aby Twój głos został na urządzeniu, trzeba najpierw pobrać ten język. Na razie możesz pisać.",
    languageUnavailable:
      "To urządzenie nie rozpozna tego języka z zachowaniem prywatności, więc wpisz tekst.",
    deviceUnsupported:
      "Ten telefon nie rozpozna mowy z zachowaniem prywatności, więc wpisz tekst.",
    browserUnsupported:
      "Ta przeglądarka nie rozpozna mowy z zachowaniem prywatności, więc wpisz tekst.",
    timeLimit:
      "Nagrywanie zakończyło się po 5 minutach. Nagraj ponownie, aby dodać więcej.",
    interrupted:
      "Nagrywanie zostało przerwane. Dotychczasowe słowa są zachowane.",
    failed:
      "Nagrywanie nagle się zatrzymało. Dotychczasowe słowa są zachowane.",
  },
  structuring: {
    sending: "Wysyłanie tekstu tego wpisu",
    useDevice: "Uporządkuj na urządzeniu",
    allowance: "Limit AI wyczerpany — odnowi się {{date, day}}",
    trialAllowance:
      "Próbny limit AI w chmurze się wyczerpał, więc wpis uporządkowano na urządzeniu.",
    crisis:
      "Ten wpis uporządkowano na Twoim urządzeniu. Nic nie zostało wysłane.",
    timeout:
      "AI w chmurze nie odpowiedziała na czas, więc wpis uporządkowano na urządzeniu.",
    offline:
      "Nie udało się połączyć z AI w chmurze, więc wpis uporządkowano na urządzeniu.",
    refused:
      "AI w chmurze była niedostępna, więc wpis uporządkowano na urządzeniu.",
  },
  editor: {
    save: "Zapisz i zakończ",
    saveFailed:
      "Jeszcze nie zapisano. Twoje słowa nadal tu są, a aplikacja ponawia próby. Sprawdź, czy na urządzeniu jest wolne miejsce.",
    leaveTitle: "Wyjść bez zapisania?",
    leaveBody:
      "Nie udało się zapisać ostatnich zmian. Jeśli wyjdziesz, przepadną.",
    leave: "Wyjdź",
    needsContent: "Najpierw dodaj sytuację lub myśl.",
    stillEmpty: "Jeszcze puste: {{sections}}. Mimo to możesz zakończyć.",
    stepFilled: "{{section}}, wypełniono",
    stepEmpty: "{{section}}, nie wypełniono",
    remove: "Usuń: {{item}}",
    removed: "Usunięto: {{item}}",
    undo: "Cofnij",
    suggested: "Propozycja: {{value}}",
    discard: "Odrzuć zmiany",
    discardBody: "Wpis wróci do stanu z chwili otwarcia.",
    organized: "Ułożone z Twoich słów. Zmień wszystko, co się nie zgadza.",
    erase: "Usuń pierwotne słowa",
    eraseBody: "Siedem części zostanie bez zmian.",
    safety:
      "Jeśli ktoś Cię krzywdzi, grozi Ci lub do czegoś zmusza, to nie jest błąd w myśleniu ani Twoja wina. Twoje bezpieczeństwo jest najważniejsze.",
  },
  situation: {
    question: "Co zobaczyłby ktoś stojący z boku? Kto, gdzie i kiedy?",
    oneMoment: "Warto wybrać jedną chwilę, która zabolała najbardziej.",
    soundsLikeThought: "Część tego brzmi jak myśl.",
    moveSentence: "Przenieś zdanie do Myśli",
    pickSentence: "Dotknij zdania, aby je przenieść.",
  },
  emotions: {
    question: "Jakie emocje się pojawiły i jak silne?",
    add: "Dodaj emocję",
    own: "Inna emocja, własnym słowem",
    before: "{{name}}, przed",
    after: "{{name}}, po",
    soundsLikeThought: "To brzmi bardziej jak myśl niż emocja.",
    move: "Przenieś do Myśli",
  },
  thoughts: {
    question: "Co przeszło Ci przez głowę?",
    label: "Myśl {{number}}",
    add: "Dodaj myśl",
    belief: "Wiara w myśl {{number}}",
    pickHot: "Która boli najbardziej? Oznacz ją jako gorącą myśl.",
    fearedAnswer: "Jakiej odpowiedzi się boisz? Spróbuj zapisać ją jako myśl.",
    move: "Przenieś do Sytuacji",
  },
  evidence: {
    forQuestion:
      "Jakie fakty potwierdzają tę myśl? Trzymaj się tego, co da się sprawdzić.",
    againstQuestion: "Jakie fakty nie pasują do tej myśli?",
    label: "{{section}} {{number}}",
    add: "Dodaj fakt",
    guess:
      "To może być domysł lub uczucie. Co naprawdę zostało powiedziane lub zrobione?",
    reorder: "Zmień kolejność: {{item}}",
    moveUp: "Przenieś wyżej",
    moveDown: "Przenieś niżej",
    anotherQuestion: "Inne pytanie",
  },
  questions: {
    mindReading: "Jak inaczej można wyjaśnić te słowa lub to zachowanie?",
    prediction: "Jak było ostatnim razem, gdy pojawiła się ta obawa?",
    absolute: "Czy przychodzi Ci do głowy choć jeden wyjątek?",
    label: "Czy mówisz tak o bliskiej osobie? Co usłyszałaby od Ciebie?",
    blame: "Czy cały ten ciężar należy do Ciebie? Co jeszcze miało wpływ?",
    should: "Czyja to zasada i czy jest sprawiedliwa?",
    overlooked: "Czy jest coś, choćby drobnego, co pomijasz?",
    friend: "Na co zwróciłby uwagę ktoś, komu na Tobie zależy?",
    later: "Jak to może wyglądać za miesiąc?",
  },
  balanced: {
    question:
      "Jak uczciwie podsumować obie listy? Spróbuj połączyć je słowami „a zarazem”.",
    trueQuestion:
      "Fakt może być prawdziwy i nie być wyrokiem na Ciebie. Jaki to fakt i czego o Tobie nie mówi?",
    safetyQuestion: "Co usłyszałaby od Ciebie bliska osoba na Twoim miejscu?",
    nextStepQuestion:
      "Jaki może być następny krok albo co pomoże Ci to przyjąć?",
    belief: "Wiara w myśl wyważoną",
    lowBelief:
      "Trudno w to uwierzyć? Poszukaj wersji prawdziwszej, choćby mniej pogodnej.",
    pastReframes: "Twoje wcześniejsze spojrzenia na podobne myśli",
    reuse: "Użyj",
    reused: "Dodano",
  },
  afterwards: {
    question: "Jak silne są teraz te emocje? Możesz też ocenić je później.",
    noEmotions:
      "Tu pojawi się do ponownej oceny to, co dodasz w części Emocje.",
    add: "Dodaj nową emocję",
    eased: "Jest lżej. Nawet mała zmiana się liczy.",
    noBetter:
      "Nie jest lżej i to się często zdarza. Możesz teraz zakończyć albo ocenić ponownie później.",
    checkThought: "Czy to była najboleśniejsza myśl?",
    checkBalanced: "Czy nowa myśl jest wiarygodna?",
  },
  detail: {
    edit: "Edytuj",
    export: "Eksportuj",
    pdf: "PDF",
    text: "Tekst",
    exportFailed: "Nie udało się utworzyć pliku. Spróbuj ponownie.",
    deleteTitle: "Usunąć ten wpis?",
    deleteBody:
      "Zniknie z tego urządzenia na zawsze, razem ze swoimi nowymi spojrzeniami.",
    missing: "Ten wpis został usunięty.",
  },
  reframes: {
    title: "Nowe spojrzenia",
    empty: "Nowe spojrzenia zobaczysz, gdy jakaś myśl pojawi się dwa razy.",
    count_one: "Pojawiła się {{count}} raz",
    count_few: "Pojawiła się {{count}} razy",
    count_many: "Pojawiła się {{count}} razy",
    count_other: "Pojawiła się {{count}} raza",
    none: "Tu nie ma jeszcze myśli wyważonej.",
    drop: "Emocje osłabły o {{value}}",
    noDrop: "Emocje nie osłabły",
    pin: "Przypnij",
    unpin: "Odepnij",
    hide: "Ukryj",
    show: "Pokaż znowu",
    hidden: "Ukryte myśli",
    noneHidden: "Nie ma ukrytych myśli.",
  },
  crisis: {
    title: "Pomoc w kryzysie",
    banner:
      "Wygląda na to, że jest Ci teraz bardzo ciężko. Możesz z kimś porozmawiać.",
    intro:
      "Nie musisz mierzyć się z tym w pojedynkę. Ta aplikacja nie wezwie pomocy ani nie zobaczy, jak się czujesz, ale drugi człowiek może.",
    country: "Kraj",
    otherCountry: "Inny kraj",
    emergency: "W nagłym zagrożeniu",
    emergencyNumber: "Numer alarmowy",
    ambulance: "Pogotowie",
    police: "Policja",
    helplines: "Z kim porozmawiać",
    call: "Zadzwoń: {{number}}",
    callFailed:
      "To urządzenie nie mogło rozpocząć połączenia. Wybierz numer na telefonie.",
    allDay: "Całą dobę",
    checkHours: "Różne godziny dyżurów",
    unknownEmergency:
      "Zadzwoń pod lokalny numer alarmowy lub zgłoś się do najbliższego szpitala. W wielu sieciach komórkowych działa 112 lub 911.",
    noHelpline:
      "Nie mamy tu sprawdzonego telefonu zaufania. Powiedz zaufanej osobie, jak się czujesz, i poproś, by z Tobą została, albo jeszcze dziś skontaktuj się z lekarzem.",
  },
  settings: {
    title: "Ustawienia",
    privacy: "Prywatność",
    support: "Pomoc",
    language: "Język",
    systemLanguage: "Język systemu",
    disclaimer: "Ważna informacja",
    deleteAll: "Usuń wszystkie dane",
    deleteAllTitle: "Usunąć wszystkie dane?",
    deleteAllBody:
      "Wszystkie wpisy, nowe spojrzenia i ustawienia znikną z tego urządzenia na zawsze. Kopie zapasowe w innych miejscach zostaną. Subskrypcja nie zostanie anulowana, a wpisy próbne się nie odnowią.",
  },
  cloud: {
    title: "AI w chmurze",
    summary:
      "Porządkuje nową refleksję modelem językowym zamiast na tym urządzeniu.",
    unavailable: "AI w chmurze nie jest dostępna w tej wersji.",
    consentTitle: "Włączyć AI w chmurze?",
    consentSent:
      "Przy każdym nowym wpisie na nasz serwer trafia tekst tej jednej refleksji, jej język, losowy numer instalacji oraz, jeśli masz subskrypcję, dowód zakupu ze sklepu. Ten dowód może ujawniać kraj Twojego sklepu i daty zakupów.",
    consentKept:
      "Serwer przekazuje modelowi językowemu tylko tekst i język. Przechowuje liczbę użyć, ale nie kopię tekstu, który nigdy nie służy do trenowania.",
    consentNever:
      "Dźwięk i pozostałe wpisy nigdy nie są wysyłane. Możesz to wyłączyć w każdej chwili.",
    accept: "Włącz",
  },
  lock: {
    title: "Blokada aplikacji",
    summary: "Wymaga skanu twarzy, odcisku palca lub kodu urządzenia.",
    noPasscode: "Aby używać blokady, ustaw kod na tym urządzeniu.",
    unsupported: "Niedostępna w przeglądarce.",
    locked: "Dziennik jest zablokowany",
    unlock: "Odblokuj",
  },
  premium: {
    title: "Premium",
    subscription: "Subskrypcja",
    active: "Premium jest aktywne",
    unlimited: "Wpisy bez limitu",
    allowance_one:
      "{{count}} wpis miesięcznie uporządkuje AI w chmurze, jeśli ją włączysz",
    allowance_few:
      "{{count}} wpisy miesięcznie uporządkuje AI w chmurze, jeśli ją włączysz",
    allowance_many:
      "{{count}} wpisów miesięcznie uporządkuje AI w chmurze, jeśli ją włączysz",
    allowance_other:
      "{{count}} wpisu miesięcznie uporządkuje AI w chmurze, jeśli ją włączysz",
    alwaysFree:
      "Czytanie, edycja, eksport, kopie zapasowe i usuwanie wpisów są zawsze bezpłatne.",
    price: "{{price}} miesięcznie",
    terms:
      "Odnawia się co miesiąc, dopóki nie zrezygnujesz. Anuluj w subskrypcjach App Store lub Google Play co najmniej dzień przed odnowieniem.",
    test: "To zakup testowy. W przeglądarce nie ma płatności sklepu i nic nie zostanie pobrane.",
    subscribe: "Subskrybuj",
    restore: "Przywróć",
    pending:
      "Zakup czeka na zatwierdzenie. Premium zacznie działać, gdy sklep go potwierdzi.",
    notFound: "W sklepie nie ma aktywnej subskrypcji dla tego konta.",
    unreachable:
      "Nie udało się połączyć ze sklepem. Sprawdź połączenie i spróbuj ponownie.",
  },
  backup: {
    title: "Kopia zapasowa",
    warning:
      "Jeśli zgubisz lub zmienisz to urządzenie, bez kopii zapasowej stracisz też dziennik.",
    open: "Zrób kopię dziennika",
    last: "Ostatnia kopia: {{date, day}}",
    never: "Nie ma jeszcze kopii",
    code: "Kod odzyskiwania",
    codeIntro:
      "Kopię otworzy tylko ten kod. Zachowaj go poza tym urządzeniem, na przykład na papierze. Nikt go za Ciebie nie odzyska.",
    codeKept: "Mam go w innym miejscu",
    confirmIntro: "Przepisz kod z miejsca, w którym go trzymasz.",
    mismatch: "To nie ten sam kod. Sprawdź go i spróbuj ponownie.",
    showCode: "Pokaż kod odzyskiwania",
    replaceCode: "Zmień kod odzyskiwania",
    replaceBody:
      "Nowe kopie będą miały nowy kod. Starsze nadal wymagają poprzedniego.",
    create: "Utwórz plik kopii",
    progress: "Tworzenie: {{percent}}%",
    tooLarge:
      "Ten dziennik przekracza limit {{megabytes}} MB dla jednego pliku kopii.",
    created: "Zachowaj plik poza tym urządzeniem.",
    failed:
      "Nie udało się utworzyć kopii. Sprawdź, czy na urządzeniu jest wolne miejsce.",
  },
  restore: {
    title: "Przywróć z kopii",
    intro:
      "Wpisy z pliku zostaną dodane do dziennika. Jeśli ten sam wpis jest w obu miejscach, zostanie nowszy.",
    choose: "Wybierz plik kopii",
    chosen: "Plik wybrany. Wpisz jego kod odzyskiwania.",
    start: "Przywróć wpisy",
    unreadable:
      "Nie udało się odczytać pliku. Zapisz go na tym urządzeniu i spróbuj ponownie.",
    progress: "Przywracanie: {{percent}}%",
    done_one: "Przywrócono {{count}} wpis.",
    done_few: "Przywrócono {{count}} wpisy.",
    done_many: "Przywrócono {{count}} wpisów.",
    done_other: "Przywrócono {{count}} wpisu.",
    wrongCode: "Ten kod nie otwiera tego pliku. Nic się nie zmieniło.",
    damaged:
      "Ten plik jest niepełny lub uszkodzony. Spróbuj innej kopii. Nic się nie zmieniło.",
    notABackup:
      "To nie jest kopia zapasowa CBT Journaling. Nic się nie zmieniło.",
    newerVersion:
      "Ta kopia pochodzi z nowszej wersji aplikacji. Najpierw zaktualizuj aplikację. Nic się nie zmieniło.",
    tooLarge:
      "Ten plik przekracza limit {{megabytes}} MB. Nic się nie zmieniło.",
  },
  privacy: {
    title: "Gdzie są Twoje dane",
    entriesTitle: "Twoje wpisy",
    entries:
      "Są zaszyfrowane na tym telefonie i nie trafiają do kopii iCloud ani Androida. Bez konta i bez śledzenia.",
    entriesInBrowser:
      "Są w pamięci tej przeglądarki na tym urządzeniu, bez szyfrowania i blokady aplikacji. Wyczyszczenie danych tej strony je usuwa. Bez konta i bez śledzenia.",
    voiceTitle: "Twój głos",
    voice:
      "Jest zamieniany na tekst na tym urządzeniu albo wcale, a nagranie nie jest zapisywane. Klawiatura i jej własne dyktowanie są poza kontrolą tej aplikacji.",
    cloud:
      "Działa tylko wtedy, gdy ją włączysz. Tekst każdej nowej refleksji jest wtedy wysyłany raz i nie zostaje jego kopia.",
    filesTitle: "Udostępniane pliki",
    files:
      "Eksporty nie są szyfrowane. Kopie zapasowe są, Twoim kodem odzyskiwania. Jedne i drugie trafiają tylko tam, dokąd je wyślesz.",
  },
} satisfies Translation["strings"];
