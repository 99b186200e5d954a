<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Tenis de mesa</string>
  <string name="games">Juegos %1$d–%2$d</string>
  <string name="score">%1$d–%2$d</string>
  <string name="serve">Saque</string>
  <string name="add_point">Sumar un punto</string>
  <string name="undo">Deshacer</string>
  <string name="confirm_result">Confirmar resultado</string>
  <string name="rematch">Revancha</string>
  <string name="ok">Vale</string>
  <string name="winner">Victoria de %1$s</string>
  <string name="abandoned">Partido anulado</string>
  <string name="rating_change">Rating %1$s</string>
  <string name="pending_count">%1$d en espera</string>
  <string name="no_phone">Sin móvil</string>
  <string name="read_only">Otro dispositivo anota</string>
  <string name="upload_delayed">Sin conexión – se enviará</string>
  <string name="hint_counted_twice">¿Contado dos veces?</string>
  <string name="hint_change_ends">Cambio de lado</string>
  <string name="hint_time_out">Tiempo muerto</string>
  <string name="hint_match_point">Bola de partido</string>
  <string name="hint_game_point">Bola de juego</string>
  <string name="no_match">Aún no hay partido</string>
  <string name="no_match_message">Empieza un partido en el móvil y anota los puntos aquí.</string>
  <string name="out_of_reach">Móvil fuera de alcance</string>
  <string name="out_of_reach_message">Acércate al móvil y comprueba que el Bluetooth está activado.</string>
  <string name="not_counted">Toques sin contar: %1$d</string>
  <string name="no_rematch">No quedan partidos</string>
  <string name="reason_score_changed">El marcador cambió en otro dispositivo. Revísalo antes de seguir.</string>
  <string name="reason_match_ended">Ese partido ya había terminado.</string>
  <string name="reason_not_scoring_device">Ahora otro dispositivo lleva el marcador.</string>
  <string name="reason_too_many_events">Ya no se puede anotar en este partido. Termínalo en el móvil.</string>
  <string name="reason_quota_used_up">Has usado los partidos gratis de este mes. Consigue partidos ilimitados en el móvil.</string>
  <string name="reason_watch_forgotten">Vuelve a vincular este reloj en los ajustes de la app en el móvil.</string>
  <string name="match_in_progress">Partido en curso</string>
</resources>
