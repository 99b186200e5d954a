<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Tennistavolo</string>
  <string name="games">Set %1$d–%2$d</string>
  <string name="score">%1$d–%2$d</string>
  <string name="serve">Servizio</string>
  <string name="add_point">Aggiungi un punto</string>
  <string name="undo">Annulla</string>
  <string name="confirm_result">Conferma risultato</string>
  <string name="rematch">Rivincita</string>
  <string name="ok">OK</string>
  <string name="winner">Vittoria di %1$s</string>
  <string name="abandoned">Partita interrotta</string>
  <string name="rating_change">Rating %1$s</string>
  <string name="pending_count">%1$d in attesa</string>
  <string name="no_phone">Fuori portata</string>
  <string name="read_only">Un altro dispositivo segna</string>
  <string name="upload_delayed">Offline – invio in attesa</string>
  <string name="hint_counted_twice">Contato due volte?</string>
  <string name="hint_change_ends">Cambio campo</string>
  <string name="hint_time_out">Time-out</string>
  <string name="hint_match_point">Match point</string>
  <string name="hint_game_point">Set point</string>
  <string name="no_match">Nessuna partita</string>
  <string name="no_match_message">Avvia una partita sul telefono, poi segna i punti qui.</string>
  <string name="out_of_reach">Telefono fuori portata</string>
  <string name="out_of_reach_message">Avvicinati al telefono e controlla che il Bluetooth sia attivo.</string>
  <string name="not_counted">Tocchi non contati: %1$d</string>
  <string name="no_rematch">Partite esaurite</string>
  <string name="reason_score_changed">Il punteggio è cambiato su un altro dispositivo. Controllalo prima di continuare.</string>
  <string name="reason_match_ended">La partita era già finita.</string>
  <string name="reason_not_scoring_device">Ora un altro dispositivo segna i punti.</string>
  <string name="reason_too_many_events">Non si può più segnare in questa partita. Terminala sul telefono.</string>
  <string name="reason_quota_used_up">Hai usato le partite gratuite del mese. Sblocca le partite illimitate sul telefono.</string>
  <string name="reason_watch_forgotten">Abbina di nuovo questo orologio nelle impostazioni dell’app sul telefono.</string>
  <string name="match_in_progress">Partita in corso</string>
</resources>
