<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Tennis de table</string>
  <string name="games">Manches %1$d–%2$d</string>
  <string name="score">%1$d–%2$d</string>
  <string name="serve">Service</string>
  <string name="add_point">Ajouter un point</string>
  <string name="undo">Annuler</string>
  <string name="confirm_result">Confirmer le résultat</string>
  <string name="rematch">Revanche</string>
  <string name="ok">OK</string>
  <string name="winner">Victoire pour %1$s</string>
  <string name="abandoned">Match arrêté</string>
  <string name="rating_change">Cote %1$s</string>
  <string name="pending_count">%1$d en attente</string>
  <string name="no_phone">Hors de portée</string>
  <string name="read_only">Un autre appareil compte</string>
  <string name="upload_delayed">Hors ligne – envoi différé</string>
  <string name="hint_counted_twice">Compté deux fois ?</string>
  <string name="hint_change_ends">Changement de côté</string>
  <string name="hint_time_out">Temps mort</string>
  <string name="hint_match_point">Balle de match</string>
  <string name="hint_game_point">Balle de manche</string>
  <string name="no_match">Aucun match</string>
  <string name="no_match_message">Lance un match sur ton téléphone, puis compte les points ici.</string>
  <string name="out_of_reach">Téléphone hors de portée</string>
  <string name="out_of_reach_message">Rapproche-toi de ton téléphone et vérifie que le Bluetooth est activé.</string>
  <string name="not_counted">Appuis non comptés : %1$d</string>
  <string name="no_rematch">Aucun match restant</string>
  <string name="reason_score_changed">Le score a changé sur un autre appareil. Vérifie-le avant de continuer.</string>
  <string name="reason_match_ended">Ce match était déjà terminé.</string>
  <string name="reason_not_scoring_device">Un autre appareil compte désormais les points.</string>
  <string name="reason_too_many_events">Ce match n’accepte plus de saisies. Termine-le sur ton téléphone.</string>
  <string name="reason_quota_used_up">Tu as utilisé tes matchs gratuits du mois. Passe en illimité sur ton téléphone.</string>
  <string name="reason_watch_forgotten">Associe à nouveau cette montre dans les réglages de l’app sur ton téléphone.</string>
  <string name="match_in_progress">Match en cours</string>
</resources>
