import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod } from 'expo/config-plugins.js';

function formatProviderSource(packageName, widgetName) {
  return `package ${packageName};

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;
import android.os.Build;
import com.reactnativeandroidwidget.RNWidgetProvider;
import java.time.LocalDate;
import java.time.ZoneId;

public class ${widgetName} extends RNWidgetProvider {
  // The shortest window that Android 12 allows an inexact alarm.
  private static final long WINDOW_MS = 10 * 60 * 1000;

  @Override
  public void onUpdate(Context context, AppWidgetManager widgetManager, int[] updatedIds) {
    super.onUpdate(context, widgetManager, updatedIds);

    ComponentName provider = new ComponentName(context, getClass());
    Intent intent = new Intent(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
      .setComponent(provider)
      .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, widgetManager.getAppWidgetIds(provider));
    int flags = PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE;
    scheduleAtMidnight(context, PendingIntent.getBroadcast(context, 0, intent, flags));
  }

  // An RTC alarm does not wake the phone. It is delivered as soon as the phone wakes.
  private static void scheduleAtMidnight(Context context, PendingIntent update) {
    AlarmManager alarmManager = context.getSystemService(AlarmManager.class);
    long midnightMs = LocalDate.now().plusDays(1).atStartOfDay(ZoneId.systemDefault()).toInstant().toEpochMilli();
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.S || alarmManager.canScheduleExactAlarms()) {
      alarmManager.setExact(AlarmManager.RTC, midnightMs, update);
    } else {
      alarmManager.setWindow(AlarmManager.RTC, midnightMs, WINDOW_MS, update);
    }
  }
}
`;
}

/**
 * A config plugin that makes the Android widget `widgetName` update at local midnight. It replaces
 * the empty provider class of react-native-android-widget, so list it before that plugin, because
 * mods run in reverse order.
 */
export function withMidnightWidgetUpdate(config, widgetName) {
  async function writeProvider(modConfig) {
    const packageName = `${modConfig.android.package}.widget`;
    const sourcePath = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src/main/java',
      ...packageName.split('.'),
      `${widgetName}.java`,
    );
    await writeFile(sourcePath, formatProviderSource(packageName, widgetName));
    return modConfig;
  }

  return withDangerousMod(config, ['android', writeProvider]);
}
