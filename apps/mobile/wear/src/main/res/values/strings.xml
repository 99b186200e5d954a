<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Table Tennis</string>
  <string name="games">Games %1$d–%2$d</string>
  <string name="score">%1$d–%2$d</string>
  <string name="serve">Serve</string>
  <string name="add_point">Add a point</string>
  <string name="undo">Undo</string>
  <string name="confirm_result">Confirm result</string>
  <string name="rematch">Rematch</string>
  <string name="ok">OK</string>
  <string name="winner">Won by %1$s</string>
  <string name="abandoned">Match abandoned</string>
  <string name="rating_change">Rating %1$s</string>
  <string name="pending_count">%1$d waiting</string>
  <string name="no_phone">No phone</string>
  <string name="read_only">Scored on another device</string>
  <string name="upload_delayed">Offline – will sync</string>
  <string name="hint_counted_twice">Counted twice?</string>
  <string name="hint_change_ends">Change ends</string>
  <string name="hint_time_out">Time-out</string>
  <string name="hint_match_point">Match point</string>
  <string name="hint_game_point">Game point</string>
  <string name="no_match">No match yet</string>
  <string name="no_match_message">Start a match on your phone, then score it here.</string>
  <string name="out_of_reach">Phone out of reach</string>
  <string name="out_of_reach_message">Move closer to your phone and check that Bluetooth is on.</string>
  <string name="not_counted">Taps not counted: %1$d</string>
  <string name="no_rematch">No matches left</string>
  <string name="reason_score_changed">The score was changed on another device. Check it before you play on.</string>
  <string name="reason_match_ended">That match was already over.</string>
  <string name="reason_not_scoring_device">Another device is keeping score now.</string>
  <string name="reason_too_many_events">This match can’t take more entries. End it on your phone.</string>
  <string name="reason_quota_used_up">You’ve used this month’s free matches. Go unlimited on your phone.</string>
  <string name="reason_watch_forgotten">Pair this watch again in the app’s settings on your phone.</string>
  <string name="match_in_progress">Match in progress</string>
</resources>
