<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Tischtennis</string>
  <string name="games">Sätze %1$d:%2$d</string>
  <string name="score">%1$d:%2$d</string>
  <string name="serve">Aufschlag</string>
  <string name="add_point">Punkt zählen</string>
  <string name="undo">Rückgängig</string>
  <string name="confirm_result">Ergebnis bestätigen</string>
  <string name="rematch">Revanche</string>
  <string name="ok">OK</string>
  <string name="winner">Sieg für %1$s</string>
  <string name="abandoned">Spiel abgebrochen</string>
  <string name="rating_change">Rating %1$s</string>
  <string name="pending_count">%1$d offen</string>
  <string name="no_phone">Kein Handy</string>
  <string name="read_only">Anderes Gerät zählt</string>
  <string name="upload_delayed">Offline – Sync folgt</string>
  <string name="hint_counted_twice">Doppelt gezählt?</string>
  <string name="hint_change_ends">Seitenwechsel</string>
  <string name="hint_time_out">Auszeit</string>
  <string name="hint_match_point">Matchball</string>
  <string name="hint_game_point">Satzball</string>
  <string name="no_match">Noch kein Spiel</string>
  <string name="no_match_message">Starte ein Spiel auf dem Handy und zähle dann hier.</string>
  <string name="out_of_reach">Handy außer Reichweite</string>
  <string name="out_of_reach_message">Geh näher zu deinem Handy und prüfe, ob Bluetooth an ist.</string>
  <string name="not_counted">Nicht gezählt: %1$d</string>
  <string name="no_rematch">Keine Spiele übrig</string>
  <string name="reason_score_changed">Der Stand wurde auf einem anderen Gerät geändert. Prüfe ihn, bevor du weiterspielst.</string>
  <string name="reason_match_ended">Das Spiel war schon vorbei.</string>
  <string name="reason_not_scoring_device">Jetzt zählt ein anderes Gerät.</string>
  <string name="reason_too_many_events">Dieses Spiel nimmt keine Eingaben mehr an. Beende es auf dem Handy.</string>
  <string name="reason_quota_used_up">Deine Gratisspiele für diesen Monat sind aufgebraucht. Mehr gibt es auf dem Handy.</string>
  <string name="reason_watch_forgotten">Kopple diese Uhr in den Einstellungen der App auf dem Handy erneut.</string>
  <string name="match_in_progress">Spiel läuft</string>
</resources>
