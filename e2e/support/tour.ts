// A voice that the browser transcribes locally, which no test machine has.
export function installLocalVoice() {
  class LocalRecognition extends EventTarget {
    static available = async () => "available";
    get processLocally() {
      return true;
    }
    set processLocally(_) {}
    start() {
      setTimeout(() => this.onstart());
    }
    stop() {
      setTimeout(() => this.onend());
    }
    abort() {}
  }
  window.SpeechRecognition = LocalRecognition;
}

// Goes to every screen and sheet, and lets `look` inspect each one.
export async function tour({ app, page, site, reflection, look }) {
  const { t } = app;
  async function visit(name, role = "button") {
    await app.tapRow(t(name), role);
    await look(name);
  }
  async function peek(name, role?) {
    await visit(name, role);
    await app.back();
  }
  async function peekSheet(name, role?, close = "common.cancel") {
    await visit(name, role);
    await app.tap(t(close));
  }

  await page.addInitScript(installLocalVoice);
  await page.goto(site);
  for (const step of ["next", "next", "accept"]) {
    await app.find("button", t(`onboarding.${step}`)).waitFor();
    await look("onboarding");
    await app.tap(t(`onboarding.${step}`));
  }
  await app.text(t("journal.emptyTitle")).waitFor();
  await look("empty journal");

  for (const isFirst of [true, false]) {
    await app.tap(t("journal.newEntry"));
    await app.find("button", t("voice.start")).waitFor();
    if (isFirst) await visit("voice.start");
    await app.tap(t("capture.writeInstead"));
    await app.write(t("capture.reflection"), reflection);
    if (isFirst) await look("capture");
    await app.tap(t("common.continue"));
    for (const list of ["evidenceFor", "evidenceAgainst"]) {
      for (const number of [1, 2])
        await app.write(
          t("evidence.label", { section: t(`sections.${list}`), number }),
          t("questions.later"),
        );
    }
    await app.write(t("sections.balancedThought"), t("afterwards.eased"));
    for (const slider of await page.getByRole("slider").all())
      await slider.fill("30");
    for (const number of isFirst ? [] : [1, 2, 3, 4, 5, 6, 7]) {
      await app.jumpTo(number);
      await look(`editor ${number}`);
    }
    await app.save();
    if (isFirst) {
      await visit("detail.export");
      await peekSheet("record.originalWords", "button", "common.close");
      await peekSheet("common.delete");
    }
    await app.back();
  }
  await look("journal");
  await peek("journal.newEntry");
  await visit("crisis.title");
  await peekSheet("crisis.country");
  await app.back();
  await visit("reframes.title", "tab");
  await peek("reframes.hidden");
  await visit("settings.title", "tab");
  await peekSheet("cloud.title", "switch");
  await peekSheet("settings.deleteAll");
  for (const name of [
    "privacy.title",
    "settings.language",
    "backup.open",
    "restore.title",
    "settings.disclaimer",
  ])
    await peek(name);
}
